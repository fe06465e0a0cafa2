/** Keeps only digits. An Arabic or Persian keypad's digits, whose code points end in their value, become ASCII. */
export function extractDigits(text: string): string {
  return text
    .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\D/g, '');
}
