import { getCountrySearchNames } from '../../functions/domain/countries.js';
import {
  TERM_SCORES,
  createSearchField,
  createTypoScorer,
  getTermFragments,
  parseTerms,
  scoreTerm,
} from './searchTerms.js';
import { createSubstringIndex } from './substringIndex.js';

const BONUS_SCORES = { wholeName: 8, wholeLocation: 4, phrase: 2 };
const MIN_TYPO_QUERY_LENGTH = 4;
const { max } = Math;

/** Stores one field for each distinct key, so that a town is scored once for all of its places. */
function createFieldTable(getText) {
  const fields = [];
  const indexesByKey = new Map();

  function getIndex(key) {
    let index = indexesByKey.get(key);
    if (index === undefined) {
      index = fields.push(createSearchField(getText(key))) - 1;
      indexesByKey.set(key, index);
    }
    return index;
  }
  return { fields, getIndex };
}

function createTermScorer({ towns, countries }, scoreField) {
  const townScores = Array(towns.fields.length).fill(null);
  const countryScores = Array(countries.fields.length).fill(null);

  // An inner match does not count: "man" must not return every place in Germany.
  function scoreCountryField(field) {
    const score = scoreField(field);
    return score === TERM_SCORES.infix ? 0 : score;
  }

  function scoreLocation({ townIndex, countryIndex }) {
    townScores[townIndex] ??= scoreField(towns.fields[townIndex]);
    countryScores[countryIndex] ??= scoreCountryField(countries.fields[countryIndex]);
    return max(townScores[townIndex], countryScores[countryIndex]);
  }
  return { scoreName: scoreField, scoreLocation };
}

/** Returns `findCandidates(fragments)`, which returns those of `matches` that contain a fragment. */
function createCandidateFinder({ towns, countries }, matches) {
  const indexFields = (fields) => createSubstringIndex(fields.map((field) => field.joinedText));
  const flagNames = indexFields(matches.map((match) => match.entry.name));
  const flagTowns = indexFields(towns.fields);
  const flagCountries = indexFields(countries.fields);

  return function findCandidates(fragments) {
    const nameFlags = flagNames(fragments);
    const townFlags = flagTowns(fragments);
    const countryFlags = flagCountries(fragments);
    return matches.filter(
      ({ entry }, index) =>
        nameFlags[index] || townFlags[entry.townIndex] || countryFlags[entry.countryIndex],
    );
  };
}

/** Returns `match` with `term` added to its scores, or null when `scorer` does not match it. */
function extendMatch(match, term, scorer, isTypo) {
  const { entry } = match;
  const nameScore = scorer.scoreName(entry.name);
  const locationScore = scorer.scoreLocation(entry);
  if (nameScore === 0 && locationScore === 0) return null;

  const termScore = max(nameScore, locationScore);
  const wordScore = isTypo ? TERM_SCORES.typoWord : TERM_SCORES.word;
  return {
    entry,
    score: match.score + termScore,
    nameLength: match.nameLength + (nameScore === termScore ? term.text.length : 0),
    isLocation: match.isLocation && locationScore === wordScore,
    hasInfix: match.hasInfix || termScore === TERM_SCORES.infix,
    hasTypo: match.hasTypo || isTypo,
  };
}

/** Returns the better of two possibly null matches. */
function pickBetterMatch(firstMatch, secondMatch) {
  if (firstMatch === null || secondMatch === null) return firstMatch ?? secondMatch;
  return secondMatch.score > firstMatch.score ? secondMatch : firstMatch;
}

function filterByTerm(tables, matches, term, allowsTypo) {
  const exactScorer = createTermScorer(tables, (field) => scoreTerm(field, term));
  const typoScorer = allowsTypo ? createTermScorer(tables, createTypoScorer(term)) : null;
  const remainingMatches = [];

  for (let index = 0; index < matches.length; index += 1) {
    const match = matches[index];
    let nextMatch = extendMatch(match, term, exactScorer, false);
    if (term.isOptional) {
      nextMatch = pickBetterMatch(match, nextMatch);
    } else if (allowsTypo && !match.hasTypo) {
      nextMatch = pickBetterMatch(nextMatch, extendMatch(match, term, typoScorer, true));
    }
    if (nextMatch !== null) remainingMatches.push(nextMatch);
  }
  return remainingMatches;
}

/** The longest required term is usually the rarest, so it leaves the fewest entries for the others. */
function sortTerms(terms) {
  return [...terms].sort(
    (first, second) =>
      first.isOptional - second.isOptional || second.text.length - first.text.length,
  );
}

/** A character of an unspaced script has more weight, since it carries a syllable or a word. */
function isLongEnoughForTypo(terms) {
  const length = terms.reduce(
    (sum, term) => sum + term.text.length * (term.isUnspaced ? 1.5 : 1),
    0,
  );
  return length >= MIN_TYPO_QUERY_LENGTH;
}

/** Returns whether the query spelled out all of the record's name, in any word order. */
export function isWholeNameMatch({ entry, nameLength, hasTypo }) {
  return nameLength > 0 && nameLength + (hasTypo ? 1 : 0) >= entry.name.joinedText.length;
}

function getTotalScore(match, phrase) {
  const hasPhrase = phrase !== null && match.entry.name.spacedText.includes(phrase);
  return (
    match.score +
    (isWholeNameMatch(match) ? BONUS_SCORES.wholeName : 0) +
    (match.isLocation ? BONUS_SCORES.wholeLocation : 0) +
    (hasPhrase && !match.isLocation ? BONUS_SCORES.phrase : 0)
  );
}

function groupByScore(matches, terms) {
  const phrase = terms.length > 1 ? terms.map((term) => term.wordStart).join('') : null;
  const groupsByScore = [];
  for (let index = 0; index < matches.length; index += 1) {
    const score = getTotalScore(matches[index], phrase);
    groupsByScore[score] ??= [];
    groupsByScore[score].push(matches[index]);
  }
  return groupsByScore.filter(Boolean).reverse();
}

/**
 * Indexes `records`, each with a `name`, a `town` and a `countryCode`.
 *
 * Returns `findMatchGroups(queryText, isIncluded)`, which returns arrays of equally good matches,
 * best first. A match is `{ entry: { record }, nameLength, hasInfix, hasTypo }`, where `nameLength`
 * counts the query characters found in the name. Every term must match one of the three fields.
 * One typo is allowed when no record matches all terms at the start of a word.
 */
export function createSearchIndex(records) {
  const tables = {
    towns: createFieldTable((town) => town ?? ''),
    countries: createFieldTable((countryCode) => getCountrySearchNames(countryCode).join(' ')),
  };
  const emptyMatches = records.map((record) => ({
    entry: {
      record,
      name: createSearchField(record.name),
      townIndex: tables.towns.getIndex(record.town),
      countryIndex: tables.countries.getIndex(record.countryCode),
    },
    score: 0,
    nameLength: 0,
    isLocation: true,
    hasInfix: false,
    hasTypo: false,
  }));

  const findCandidates = createCandidateFinder(tables, emptyMatches);

  function findMatches(terms, isIncluded, allowsTypo) {
    const sortedTerms = sortTerms(terms);
    // Nearly every record contains any one letter, so that would narrow nothing.
    const isSelective = sortedTerms[0]?.text.length > 1;
    let matches = isSelective
      ? findCandidates(getTermFragments(sortedTerms[0], allowsTypo))
      : emptyMatches;
    if (isIncluded) matches = matches.filter((match) => isIncluded(match.entry.record));
    for (const term of sortedTerms) {
      if (matches.length > 0) matches = filterByTerm(tables, matches, term, allowsTypo);
    }
    return matches;
  }

  return function findMatchGroups(queryText, isIncluded = null) {
    const terms = parseTerms(queryText);
    const exactMatches = findMatches(terms, isIncluded, false);
    const needsTypo = exactMatches.every((match) => match.hasInfix) && isLongEnoughForTypo(terms);
    return groupByScore(needsTypo ? findMatches(terms, isIncluded, true) : exactMatches, terms);
  };
}
