import { credentialRefusals } from '@safety/core/accounts/credential-refusals';
import { createFieldProblem } from '@safety/core/problem';
import { compact, once } from 'es-toolkit';
import { hashPassword } from './credentials';

const PRODUCT_NAMES = ['Workforce Safety', 'Workforce Safety Incident'];

/** Loaded on first use, so that a process that sets no password does not hold it in memory. */
const loadCommonPasswords = once(
  async () => (await import('@zxcvbn-ts/language-common')).dictionary['passwords-common'],
);

const extractLetters = (text: string): string => text.toLowerCase().replace(/\P{L}/gu, '');

/** `ownNames` are the account's email and names. Adding digits or punctuation to one does not make it a password. */
export async function isGuessablePassword(
  password: string,
  ownNames: (string | null | undefined)[],
): Promise<boolean> {
  const names = [...PRODUCT_NAMES, ...compact(ownNames)].flatMap((name) => [name, name.replace(/@.*/, '')]);
  const isOwnName = compact(names.map(extractLetters)).includes(extractLetters(password));
  const isRepetition = /^(.{1,4})\1+$/su.test(password);
  return isOwnName || isRepetition || (await loadCommonPasswords()).includes(password.toLowerCase());
}

/** Every password that a person chooses goes through here. `fieldPath` names it in the refusal. */
export async function hashNewPassword(
  password: string,
  fieldPath: string,
  ownNames: (string | null | undefined)[],
): Promise<string> {
  if (await isGuessablePassword(password, ownNames))
    throw createFieldProblem(fieldPath, credentialRefusals.passwordCommon);
  return hashPassword(password);
}
