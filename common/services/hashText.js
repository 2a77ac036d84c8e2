/** Returns a stable non-negative integer for `text`, for choosing among visual variants. */
export function hashText(text) {
  return [...text].reduce((hash, character) => (hash * 31 + character.codePointAt(0)) % 65_521, 0);
}
