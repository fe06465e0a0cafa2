import { PasswordInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { MIN_PASSWORD_LENGTH } from '@safety/core/accounts/commands';
import type { ReactNode } from 'react';
import { z } from 'zod';

/** Adds the `repeatedPassword` field of `NewPasswordFields` to a form's schema. */
export function requireRepeatedPassword<Input extends { newPassword: string }>(
  schema: z.ZodType<Input>,
): z.ZodType<Input & { repeatedPassword: string }> {
  return schema
    .and(z.object({ repeatedPassword: z.string() }))
    .refine(({ newPassword, repeatedPassword }) => newPassword === repeatedPassword, {
      path: ['repeatedPassword'],
      error: 'The two passwords differ',
    });
}

export function NewPasswordFields<Values>({ fields }: { fields: UseFormReturnType<Values> }): ReactNode {
  return (
    <>
      <PasswordInput
        label="New password"
        description={`At least ${MIN_PASSWORD_LENGTH} characters. A few unrelated words work well.`}
        autoComplete="new-password"
        {...fields.getInputProps('newPassword')}
      />
      <PasswordInput
        label="Type it again"
        autoComplete="new-password"
        {...fields.getInputProps('repeatedPassword')}
      />
    </>
  );
}
