/** Keeps a forwarded text, with the lines around it, within a few SMS parts. */
const MAX_EXCERPT_LENGTH = 200;
/** How many of a sender's latest texts an alert or SMS repeats. */
export const EXCERPT_TEXT_COUNT = 3;

export function shortenText(text: string, maxLength = MAX_EXCERPT_LENGTH): string {
  // By code point, because half of a surrogate pair can be neither stored nor URL-encoded.
  const characters = Array.from(text);
  return characters.length > maxLength ? `${characters.slice(0, maxLength).join('')}...` : text;
}
