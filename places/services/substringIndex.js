/**
 * Returns `flagTexts(fragments)`, which returns one flag for each of `texts`: 1 when it contains any
 * of `fragments`. On Hermes, scanning one long string is several times faster than a call per text.
 */
export function createSubstringIndex(texts) {
  const allText = texts.join('\n');
  let totalLength = 0;
  const endOffsets = texts.map((text) => (totalLength += text.length + 1));

  return function flagTexts(fragments) {
    const flags = new Uint8Array(texts.length);
    for (const fragment of fragments) {
      let textIndex = 0;
      let offset = allText.indexOf(fragment);
      while (offset !== -1 && textIndex < texts.length) {
        while (endOffsets[textIndex] <= offset) textIndex += 1;
        flags[textIndex] = 1;
        offset = allText.indexOf(fragment, endOffsets[textIndex]);
        textIndex += 1;
      }
    }
    return flags;
  };
}
