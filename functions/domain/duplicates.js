import { FILLER_WORDS, PLACE_TYPES_BY_WORD, STOP_WORDS } from './duplicatesVocabulary.js';
import { getDistanceKm } from './geo.js';
import { getWords, isUnspacedScript } from './text.js';

export const DUPLICATE_RADIUS_KM = 0.05;

const MIN_TYPO_WORD_LENGTH = 4;
const MIN_TYPO_NAME_LENGTH = 8;
const MIN_CONTAINED_NAME_LENGTH = 3;
/** Many neighbours of these types have the town in their names. */
const COMMON_PLACE_TYPES = ['lodging', 'restaurant', 'bar', 'museum'];

/** An edit is one substituted, inserted or deleted character, or two transposed ones. */
function isWithinOneEdit(firstWord, secondWord) {
  let index = 0;
  while (index < firstWord.length && firstWord[index] === secondWord[index]) index += 1;
  const first = firstWord.slice(index);
  const second = secondWord.slice(index);
  return (
    first.slice(1) === second.slice(1) ||
    first.slice(1) === second ||
    first === second.slice(1) ||
    first === second.charAt(1) + second.charAt(0) + second.slice(2)
  );
}

function areSimilarWords(firstWord, secondWord) {
  if (firstWord === secondWord) return true;
  if (/\d/.test(firstWord + secondWord)) return false;
  const [shorterWord, longerWord] =
    firstWord.length <= secondWord.length ? [firstWord, secondWord] : [secondWord, firstWord];

  // A name without spaces is one long word, and one character of it can be a whole word.
  if (isUnspacedScript(shorterWord)) {
    return longerWord.includes(shorterWord)
      ? shorterWord.length >= MIN_CONTAINED_NAME_LENGTH
      : shorterWord.length > MIN_TYPO_WORD_LENGTH && isWithinOneEdit(shorterWord, longerWord);
  }
  return longerWord.length >= MIN_TYPO_WORD_LENGTH && isWithinOneEdit(shorterWord, longerWord);
}

function containsAllWords(words, expectedWords) {
  return expectedWords.every((expected) => words.some((word) => areSimilarWords(word, expected)));
}

/** `keywords` are the words that tell the place from its neighbours: not its type, not its town. */
function parseName(name, townWords) {
  const allWords = getWords(name);
  const words = allWords.filter((word) => !STOP_WORDS.has(word));
  return {
    joinedText: allWords.join('') || name.trim(),
    words,
    // Adjacent pairs let "Greenleaf" match "Green Leaf", and "l'Arc" match "l Arc".
    searchableWords: [...words, ...allWords.slice(1).map((word, index) => allWords[index] + word)],
    placeTypes: words.flatMap((word) => PLACE_TYPES_BY_WORD.get(word) ?? []),
    keywords: words.filter(
      (word) =>
        !PLACE_TYPES_BY_WORD.has(word) &&
        !FILLER_WORDS.has(word) &&
        !containsAllWords(townWords, [word]),
    ),
  };
}

function haveCompatibleTypes(firstName, secondName) {
  return (
    firstName.placeTypes.length === 0 ||
    secondName.placeTypes.length === 0 ||
    firstName.placeTypes.some((placeType) => secondName.placeTypes.includes(placeType))
  );
}

/** `name` has only a town and a type, like "Ubud Hotel" or "The Grill". */
function isGenericVariantOf(name, fullName) {
  const isSpecific =
    name.words.length > 1 && !name.placeTypes.some((type) => COMMON_PLACE_TYPES.includes(type));
  return (
    name.words.length > 0 &&
    containsAllWords(fullName.searchableWords, name.words) &&
    (isSpecific || fullName.keywords.length === 0)
  );
}

/** Allows one typo anywhere in a long name, unless a lone letter may tell "Hall A" from "Hall B". */
function haveSameSpelling(firstName, secondName) {
  const allowsTypo = [firstName, secondName].every(
    (name) => name.joinedText.length >= MIN_TYPO_NAME_LENGTH && name.words.at(-1)?.length > 1,
  );
  return allowsTypo
    ? areSimilarWords(firstName.joinedText, secondName.joinedText)
    : firstName.joinedText === secondName.joinedText;
}

/** Returns whether `name` could be a shortened or reordered `fullName`. */
function isVariantOf(name, fullName) {
  if (name.keywords.length === 0) return isGenericVariantOf(name, fullName);
  return (
    containsAllWords(fullName.searchableWords, name.keywords) &&
    (name.keywords.length > 1 || haveCompatibleTypes(name, fullName))
  );
}

/** Separates a French or Italian elided article, which normalizeText would join to its noun. */
function separateElisions(name) {
  return name.replace(/(^|\s)([ld])['’]/gi, '$1$2 ');
}

function haveSimilarNames(firstPlace, secondPlace) {
  const townWords = getWords(`${firstPlace.town ?? ''} ${secondPlace.town ?? ''}`);
  const firstName = parseName(separateElisions(firstPlace.name), townWords);
  const secondName = parseName(separateElisions(secondPlace.name), townWords);
  return (
    haveSameSpelling(firstName, secondName) ||
    isVariantOf(firstName, secondName) ||
    isVariantOf(secondName, firstName)
  );
}

/** Compares two `{ name, town, category, lat, lng }`: same category, within 50 m, similar name. */
export function isLikelyDuplicate(firstPlace, secondPlace) {
  return (
    firstPlace.category === secondPlace.category &&
    getDistanceKm(firstPlace, secondPlace) <= DUPLICATE_RADIUS_KM &&
    haveSimilarNames(firstPlace, secondPlace)
  );
}
