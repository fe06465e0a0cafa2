import { maskNumbers } from '@safety/server/emergency-profiles/mask-numbers';
import { expect, test } from 'vitest';

test.each([
  ['Ring +254 712 345 678', 'Ring +254 712 ••••••'],
  ['(0712) 34-56-78 or 0712345678', '(0712) •••••• or 0712••••••'],
  ['٠٧١٢٣٤٥٦٧٨', '٠٧١٢••••••'],
  ['Insulin 12.5 units. Dr Oduya 0722 111222', 'Insulin 12.5 units. Dr Oduya 0722 111222'],
])('%s becomes %s', (text, expected) => {
  expect(maskNumbers(text, ['+254712345678'])).toBe(expected);
});
