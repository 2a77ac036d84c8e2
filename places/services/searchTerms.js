import { getWords, isUnspacedScript, normalizeText } from '../../functions/domain/text.js';

/** How well one query term matches one field. 0 is no match. */
export const TERM_SCORES = { word: 5, wordStart: 4, typoWord: 3, infix: 2, typoWordStart: 1 };

const MAX_QUERY_LENGTH = 160;
const MIN_INFIX_LENGTH = 3;
const MAX_TYPO_TERM_LENGTH = 40;
const OPTIONAL_WORDS = new Set(['and', 'the', 'in', 'et']);
const SYNONYMS = new Map([
  ['st', 'saint'],
  ['saint', 'st'],
  ['mt', 'mount'],
  ['mount', 'mt'],
]);

/** Prepares `text` for scoring. `spacedText` has a space on both sides of every word. */
export function createSearchField(text) {
  const normalizedText = normalizeText(text);
  return { spacedText: ` ${normalizedText} `, joinedText: normalizedText.replaceAll(' ', '') };
}

/** Returns RegExp source for `text` with optional spaces, so "ecolodge" matches "eco lodge". */
function getJoinedSource(text) {
  return text.split('').join(' ?');
}

function swapCharacters(text, index) {
  return text.slice(0, index) + text.charAt(index + 1) + text.charAt(index) + text.slice(index + 2);
}

/**
 * Returns RegExp source for `text` with one typo. The alternatives, in order: the typo comes later,
 * the first character is wrong or extra, one is missing before it, or the first two are transposed.
 */
function getTypoSource(text) {
  if (text === '') return '';
  const rest = text.slice(1);
  const alternatives = [
    `${text[0]} ?${getTypoSource(rest)}`,
    `(?:[^ ] ?)?${getJoinedSource(rest)}`,
    `[^ ] ?${getJoinedSource(text)}`,
    getJoinedSource(swapCharacters(text, 0)),
  ];
  return `(?:${alternatives.join('|')})`;
}

function createTerm(text, isOptional) {
  const isUnspaced = isUnspacedScript(text);
  return {
    text,
    isOptional,
    isUnspaced,
    word: ` ${text} `,
    wordStart: ` ${text}`,
    synonym: SYNONYMS.has(text) ? ` ${SYNONYMS.get(text)} ` : null,
    allowsInfix: isUnspaced || text.length >= MIN_INFIX_LENGTH,
    // normalizeText leaves no RegExp metacharacter in `text`.
    joinedPattern: new RegExp(` ${getJoinedSource(text)}`),
  };
}

/** Returns one term for each word of `queryText`, in order. */
export function parseTerms(queryText) {
  const words = getWords(queryText.slice(0, MAX_QUERY_LENGTH));
  const hasRequiredWord = words.some((word) => !OPTIONAL_WORDS.has(word));
  return words.map((word) => createTerm(word, hasRequiredWord && OPTIONAL_WORDS.has(word)));
}

function scoreInfix(field, term) {
  if (term.isUnspaced) return TERM_SCORES.wordStart;
  if (field.spacedText.includes(term.text)) return TERM_SCORES.infix;
  return term.joinedPattern.test(field.spacedText) ? TERM_SCORES.wordStart : 0;
}

/** Scores `term` exactly as it was typed. */
export function scoreTerm(field, term) {
  const { spacedText } = field;
  if (term.synonym !== null && spacedText.includes(term.synonym)) return TERM_SCORES.word;
  if (!field.joinedText.includes(term.text)) return 0;
  if (spacedText.includes(term.wordStart)) {
    return spacedText.includes(term.word) ? TERM_SCORES.word : TERM_SCORES.wordStart;
  }
  return term.allowsInfix ? scoreInfix(field, term) : 0;
}

/** A typo leaves one half of `text` intact, or transposes its middle pair. */
function getTypoFragments(text) {
  const middleIndex = Math.ceil(text.length / 2);
  return [
    text.slice(0, middleIndex),
    text.slice(middleIndex),
    swapCharacters(text, middleIndex - 1),
  ];
}

/** Returns substrings of which the `joinedText` of a field that matches `term` has at least one. */
export function getTermFragments({ text, synonym }, allowsTypo) {
  const fragments = allowsTypo ? getTypoFragments(text) : [text];
  return synonym === null ? fragments : [...fragments, synonym.trim()];
}

/** Returns `scoreTypo(field)`, which scores `term` as if it contained one typo. */
export function createTypoScorer({ text, isUnspaced }) {
  if (text.length > MAX_TYPO_TERM_LENGTH) return () => 0;
  const source = (isUnspaced ? '' : ' ') + getTypoSource(text);
  const wordStartPattern = new RegExp(source);
  const wordPattern = new RegExp(`${source} `);

  // These substring tests reject most fields before the RegExp, which is slow on Hermes.
  const [head, tail, transposedText] = getTypoFragments(text);

  return function scoreTypo({ spacedText, joinedText }) {
    const isCandidate =
      joinedText.includes(head) || joinedText.includes(tail) || joinedText.includes(transposedText);
    if (!isCandidate || !wordStartPattern.test(spacedText)) return 0;
    return wordPattern.test(spacedText) ? TERM_SCORES.typoWord : TERM_SCORES.typoWordStart;
  };
}
