/**
 * Each pattern matches the empty string where a spreadsheet would start a formula. They also match before
 * apostrophes that are already there, which makes the guard reversible for every text.
 */
const AT_CELL_START = /^(?='* *[\t\r\n=+\-@＝＋－＠])/;
/** Where Excel's separator is the semicolon, it ignores our quotes and starts a cell after `;` or a line break. */
const AFTER_SEPARATOR = /(?<=[;\r\n])(?='*"? *(?:[=@]|[+-][^;\r\n]*[(|!]))/;

const FORMULA_START = new RegExp(`${AT_CELL_START.source}|${AFTER_SEPARATOR.source}`, 'g');
const GUARD = new RegExp(`(?:${FORMULA_START.source})'`, 'g');

/** Puts an apostrophe before text that a spreadsheet would evaluate. Numbers need no guard. */
export function addFormulaGuard(text: string): string {
  return text.replace(FORMULA_START, "'");
}

export function removeFormulaGuard(text: string): string {
  return text.replace(GUARD, '');
}
