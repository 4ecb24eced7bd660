/** Replaces each space in `phrase` with a no-break space, so that it wraps as one word. */
export function preventLineBreaks(phrase: string): string {
  return phrase.replaceAll(' ', '\u00A0');
}
