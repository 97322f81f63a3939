const WORD_JOINER = '\u2060';

/** Inserts invisible joiners that forbid a line break inside a Korean word. */
export function joinHangulSyllables(text: string): string {
  return text.replace(/[가-힣](?=\S)|\S(?=[가-힣])/g, `$&${WORD_JOINER}`);
}
