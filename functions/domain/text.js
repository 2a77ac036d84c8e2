import { deburr } from 'es-toolkit/string';

// Character ranges replace Unicode property escapes, which are much slower on Hermes.
const NEEDS_NORMALIZATION_PATTERN = /[^a-z0-9 ]/;
const NON_ASCII_PATTERN = /[^ -~]/;
const APOSTROPHE_PATTERN = /['`\u00b4\u02b9-\u02bf\u05f3\u2018\u2019\u201b\u2032]/g;
/** Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel marks, and invisible characters. */
const IGNORED_MARK_PATTERN =
  /[\u0300-\u036f\u0591-\u05bd\u05bf-\u05c7\u064b-\u065f\u0670\ufe00-\ufe0f]|[\u00ad\u0640\u200b-\u200f\u202a-\u202e]/g;
/** Whitespace, punctuation and symbols of the ASCII, Latin-1, Hebrew, Arabic, Indic and CJK blocks. */
const SEPARATOR_PATTERN =
  /[\s!-/:-@[-`{-\u00bf\u00d7\u05be\u05f4\u060c\u061b\u061f\u06d4\u0964\u0965\u2000-\u2bff\u3001-\u3004\u3008-\u3020\u30fb]+/g;
const UNSPACED_SCRIPT_PATTERN = /[\u0e00-\u109f\u1780-\u17ff\u3040-\ud7af]/;
const LETTER_VARIANTS = { ς: 'σ', ə: 'e', ة: 'ه', ى: 'ي', ی: 'ي', ک: 'ك' };
const LETTER_VARIANT_PATTERN = new RegExp(`[${Object.keys(LETTER_VARIANTS).join('')}]`, 'g');

function foldLetters(lowerCaseText) {
  return deburr(lowerCaseText.normalize('NFKD'))
    .toLowerCase()
    .replace(IGNORED_MARK_PATTERN, '')
    .replace(LETTER_VARIANT_PATTERN, (letter) => LETTER_VARIANTS[letter])
    .normalize('NFC');
}

/**
 * Returns `text` in the form used for comparisons: lower case, without accents or apostrophes, and
 * with single spaces in place of punctuation. "Nina’s Café-Bar" becomes "ninas cafe bar".
 */
export function normalizeText(text) {
  const lowerCaseText = text.toLowerCase();
  if (!NEEDS_NORMALIZATION_PATTERN.test(lowerCaseText) && !lowerCaseText.includes('  ')) {
    return lowerCaseText.trim();
  }
  const unquotedText = lowerCaseText.replace(APOSTROPHE_PATTERN, '');
  const foldedText = NON_ASCII_PATTERN.test(unquotedText)
    ? foldLetters(unquotedText)
    : unquotedText;
  return foldedText.replace(SEPARATOR_PATTERN, ' ').trim();
}

/** Returns the normalized words of `text`, or [] when it has only punctuation. */
export function getWords(text) {
  const normalizedText = normalizeText(text);
  return normalizedText === '' ? [] : normalizedText.split(' ');
}

/** Detects Thai, Lao, Tibetan, Burmese, Khmer, Japanese, Chinese and Korean, which join words. */
export function isUnspacedScript(text) {
  return UNSPACED_SCRIPT_PATTERN.test(text);
}
