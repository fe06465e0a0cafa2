import { UnreachableError } from '@safety/client/api';
import type { Message } from '@safety/core/i18n';
import { Problem, type ProblemCode } from '@safety/core/problem';
import { ssoRefusals } from '@safety/core/sso/messages';
import { messages as ssoMessages } from '../sso/messages';
import { messages } from './messages';

export interface SignInFailure {
  title: Message;
  hint: Message;
}

const FAILURES_BY_CODE: Partial<Record<ProblemCode, SignInFailure>> = {
  invalid_credentials: { title: messages.refused, hint: messages.refusedHint },
  no_organization: { title: messages.noOrganization, hint: messages.noOrganizationHint },
  sso_required: { title: ssoMessages.notSignedIn, hint: ssoRefusals.required },
  rate_limited: { title: messages.rateLimited, hint: messages.rateLimitedHint },
};

export function describeSignInFailure(error: unknown, isAccountKnown: boolean): SignInFailure {
  if (error instanceof UnreachableError)
    return { title: messages.unreachable, hint: messages.unreachableHint };
  if (isAccountKnown && error instanceof Problem && error.code === 'invalid_credentials')
    return { title: messages.wrongPassword, hint: messages.wrongPasswordHint };
  const failure = error instanceof Problem ? FAILURES_BY_CODE[error.code] : undefined;
  return failure ?? { title: messages.signInFailed, hint: messages.signInFailedHint };
}
