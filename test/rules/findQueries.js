import { Lang, parse } from '@ast-grep/napi';
import { groupBy } from 'es-toolkit';

const CONSTRAINT_CALLS = /(^|\.)(where|orderBy)$/;
const SOURCE_CALLS =
  /(^|\.)(collection|collectionGroup|getDocuments|getDocumentPage|countDocuments)$/;
const CHAIN_KINDS = ['call_expression', 'member_expression'];

const getCalleeText = (call) => call.field('function').text();
const getArguments = (call) =>
  call
    .field('arguments')
    .children()
    .filter((node) => node.isNamed());

function findCalls(node, calleePattern) {
  return node
    .findAll({ rule: { kind: 'call_expression' } })
    .filter((call) => calleePattern.test(getCalleeText(call)));
}

/** Returns the text of a string literal, or undefined for any other node. */
function getLiteral(node) {
  return ['string', 'template_string'].includes(node?.kind())
    ? node.text().slice(1, -1)
    : undefined;
}

/** Returns the whole method chain (Admin SDK) or constraint list (client SDK) that holds `call`. */
function getQueryNode(call) {
  if (call.field('function').kind() === 'identifier') return call.parent();
  let node = call;
  while (CHAIN_KINDS.includes(node.parent().kind())) node = node.parent();
  return node;
}

/** Returns the collection that is named nearest to the query. */
function findSource(queryNode) {
  for (const scope of [queryNode, ...queryNode.ancestors()]) {
    for (const call of findCalls(scope, SOURCE_CALLS)) {
      const path = getArguments(call).map(getLiteral).find(Boolean);
      const queryScope = getCalleeText(call).endsWith('Group') ? 'COLLECTION_GROUP' : 'COLLECTION';
      if (path) return { collectionGroup: path.split('/').at(-1), queryScope };
    }
  }
  return {};
}

function readConstraint(call) {
  const [fieldNode, optionNode] = getArguments(call);
  const fieldPath = getLiteral(fieldNode) ?? fieldNode.text();
  return getCalleeText(call).endsWith('where')
    ? { fieldPath, operator: getLiteral(optionNode) }
    : { fieldPath, order: getLiteral(optionNode) === 'desc' ? 'DESCENDING' : 'ASCENDING' };
}

/**
 * Returns `{ collectionGroup, queryScope, constraints }` for each Firestore query in `sourceCode`.
 * A query's constraints must be in one method chain or one list.
 */
export function findQueries(sourceCode) {
  const calls = findCalls(parse(Lang.JavaScript, sourceCode).root(), CONSTRAINT_CALLS);
  calls.sort((first, second) => first.range().end.index - second.range().end.index);
  return Object.values(groupBy(calls, (call) => getQueryNode(call).range().start.index)).map(
    (queryCalls) => ({
      ...findSource(getQueryNode(queryCalls[0])),
      constraints: queryCalls.map(readConstraint),
    }),
  );
}
