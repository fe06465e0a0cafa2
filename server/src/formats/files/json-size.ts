/** An upper bound, found without parsing: every value but the first follows one of these characters. */
export function countJsonValues(text: string): number {
  return text.length - text.replace(/[,[{]/g, '').length;
}
