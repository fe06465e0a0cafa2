import { isGuessablePassword } from '@safety/server/accounts/new-password';
import { expect, test } from 'vitest';

const OWN_NAMES = ['wes.worker@relief.example', 'Wes Worker', 'Relief Works', null];

test.each([
  'password',
  'PASSWORD1',
  '12345678',
  'qwertyuiop',
  'zzzzzzzzzzzz',
  'ReliefWorks2030!',
  'wes.worker1',
  'wes.worker@relief.example',
  'Workforce Safety',
])('"%s" is guessable', async (password) =>
  expect(await isGuessablePassword(password, OWN_NAMES)).toBe(true),
);

test.each(['correct horse battery', 'relief comes on tuesday', '73915820461', 'حصان بطارية صحيح'])(
  '"%s" is accepted',
  async (password) => expect(await isGuessablePassword(password, OWN_NAMES)).toBe(false),
);
