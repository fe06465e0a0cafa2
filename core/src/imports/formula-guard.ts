/** Leading apostrophes are matched too, which makes the guard reversible for every text. */
const FORMULA_START = /^'*(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;

/** Prefixes an apostrophe to text that a spreadsheet would evaluate. Numbers need no guard. */
export function addFormulaGuard(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

export function removeFormulaGuard(text: string): string {
  return text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text;
}
