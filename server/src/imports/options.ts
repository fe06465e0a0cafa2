import type { ImportOptions } from '@safety/core/imports/report';
import { Problem } from '@safety/core/problem';
import { isEqual, lowerCase, omit } from 'es-toolkit';

/** An option that was silently ignored would leave the user believing that it had taken effect. */
export function assertOptionsApply(
  options: ImportOptions,
  applicableNames: readonly (keyof ImportOptions)[],
  subject: string,
): void {
  for (const [name, value] of Object.entries<unknown>(omit(options, applicableNames))) {
    if (value && !isEqual(value, {}))
      throw new Problem('invalid', `The option "${lowerCase(name)}" does not apply to ${subject}.`);
  }
}
