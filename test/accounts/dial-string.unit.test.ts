import { toDialString } from '@safety/core/dial-string';
import { expect, test } from 'vitest';

test.each([
  ['+254 700-123.456', '+254700123456'],
  ['+44 (0) 7700 900123', '+447700900123'],
  ['(0)20 7946 0123', '02079460123'],
])('"%s" is dialled as %s', (phoneNumber, expected) => expect(toDialString(phoneNumber)).toBe(expected));
