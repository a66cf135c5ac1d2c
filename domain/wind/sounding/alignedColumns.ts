const WORD = /\S+/g;

export function splitWords(text: string): string[] {
  return text.match(WORD) ?? [];
}

function getWordEnds(text: string): number[] {
  return [...text.matchAll(WORD)].map((match) => match.index + match[0].length);
}

/**
 * Returns a cell for each word of `header`, from a row whose right-aligned columns can be blank.
 * Returns null if `row` has blank columns and does not line up with the header.
 */
export function splitAlignedColumns(header: string, row: string, firstColumn = 0): string[] | null {
  const columnEnds = getWordEnds(header).slice(firstColumn);
  const words = splitWords(row).slice(firstColumn);
  if (words.length === columnEnds.length) {
    return words;
  }
  const wordEnds = getWordEnds(row).slice(firstColumn);
  if (!wordEnds.every((end) => columnEnds.includes(end))) {
    return null;
  }
  return columnEnds.map((end) => words[wordEnds.indexOf(end)] ?? "");
}
