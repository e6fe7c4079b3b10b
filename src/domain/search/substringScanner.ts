/** Returns the indexes, in ascending order, of the texts that contain `substring`. */
export type SubstringScanner = (substring: string) => number[];

/**
 * Scans `texts` as one string, which is several times faster than testing each. A `substring` must
 * hold no line break.
 */
export function createSubstringScanner(texts: readonly string[]): SubstringScanner {
  const joinedText = texts.join("\n");
  const endOffsets: number[] = [];
  for (const text of texts) endOffsets.push((endOffsets.at(-1) ?? 0) + text.length + 1);

  return (substring) => {
    const indexes: number[] = [];
    let index = 0;
    let offset = joinedText.indexOf(substring);
    while (offset >= 0 && indexes.length < texts.length) {
      while ((endOffsets[index] as number) <= offset) index++;
      indexes.push(index);
      offset = joinedText.indexOf(substring, endOffsets[index]);
    }
    return indexes;
  };
}
