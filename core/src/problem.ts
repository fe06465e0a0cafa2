import { z } from 'zod';
import { LANGUAGES, type Language, type Message, type Translate } from './i18n';
import { genericRefusals } from './refusals';

const PROBLEM_TYPES = {
  invalid: { status: 400, title: 'Invalid request' },
  unauthenticated: { status: 401, title: 'Sign-in required' },
  invalid_credentials: { status: 401, title: 'Sign-in refused' },
  session_expired: { status: 401, title: 'Session expired' },
  session_revoked: { status: 401, title: 'Session revoked' },
  phone_lost: { status: 401, title: 'Phone marked as lost' },
  code_required: { status: 401, title: 'Code required' },
  forbidden: { status: 403, title: 'Not allowed' },
  no_organization: { status: 403, title: 'No organization' },
  sso_required: { status: 403, title: 'Company sign-in required' },
  second_factor_required: { status: 403, title: 'Second factor required' },
  not_found: { status: 404, title: 'Not found' },
  conflict: { status: 409, title: 'Conflict' },
  too_large: { status: 413, title: 'Too large' },
  unsupported_media: { status: 415, title: 'Unsupported media type' },
  rate_limited: { status: 429, title: 'Too many requests' },
  internal: { status: 500, title: 'Server error' },
  unavailable: { status: 503, title: 'Temporarily unavailable' },
  storage_full: { status: 507, title: 'Storage full' },
} as const;

export type ProblemCode = keyof typeof PROBLEM_TYPES;
const problemCodeSchema = z.enum(Object.keys(PROBLEM_TYPES) as ProblemCode[]);

const fieldErrorSchema = z.object({ path: z.string(), message: z.string() });
export type FieldError = z.infer<typeof fieldErrorSchema>;

/** An object schema, so that it accepts a language that a newer server has added. */
const userMessageSchema = z.object(
  Object.fromEntries(LANGUAGES.map((language) => [language, z.string()])) as Record<Language, z.ZodString>,
);

/** RFC 9457 problem details, with `code`, `errors` and `userMessage` as extension members. */
export const problemDetailsSchema = z.object({
  type: z.string(),
  title: z.string(),
  status: z.number(),
  detail: z.string(),
  code: problemCodeSchema,
  errors: z.array(fieldErrorSchema).optional(),
  userMessage: userMessageSchema.optional().describe("The refusal in each of the app's languages"),
});
export type ProblemDetails = z.infer<typeof problemDetailsSchema>;

/** An expected refusal. For one that a phone can meet, `detail` is a `Message` without placeholders. */
export class Problem extends Error {
  readonly status: number;

  constructor(
    readonly code: ProblemCode,
    detail: string | Message,
    readonly errors?: FieldError[],
    readonly userMessage = typeof detail === 'string' ? undefined : detail,
  ) {
    super(typeof detail === 'string' ? detail : detail.en);
    this.status = PROBLEM_TYPES[code].status;
  }

  toDetails(): ProblemDetails {
    const { code, message, errors, userMessage } = this;
    return {
      type: `urn:workforce-safety:problem:${code}`,
      ...PROBLEM_TYPES[code],
      detail: message,
      code,
      errors,
      userMessage,
    };
  }
}

/** A code that a newer server has added becomes the known code with the same status, or the same kind of status. */
export function parseProblem(body: unknown): Problem {
  const { code, status, detail, errors, userMessage } = problemDetailsSchema
    .extend({ code: z.string() })
    .parse(body);
  const knownCode =
    problemCodeSchema.safeParse(code).data ??
    problemCodeSchema.options.find((option) => PROBLEM_TYPES[option].status === status);
  return new Problem(knownCode ?? (status < 500 ? 'invalid' : 'internal'), detail, errors, userMessage);
}

export type Refusal = Pick<ProblemDetails, 'code' | 'detail' | 'userMessage'>;

/** Words a refusal for the user. One without a `userMessage` is specific only in English. */
export function formatRefusal({ code, detail, userMessage }: Refusal, t: Translate): string {
  if (userMessage) return t(userMessage);
  const messagesByCode: Partial<Record<ProblemCode, Message>> = genericRefusals;
  return t({ ...(messagesByCode[code] ?? genericRefusals.invalid), en: '{detail}' }, { detail });
}

/** Refuses the value of the field at `path`. For a refusal that a phone can meet, pass a `Message`. */
export function createFieldProblem(path: string, message: string | Message): Problem {
  return typeof message === 'string'
    ? new Problem('invalid', `${path}: ${message}`, [{ path, message }])
    : new Problem('invalid', message, [{ path, message: message.en }]);
}

const MAX_REPORTED_FIELD_ERRORS = 10;

export function createValidationProblem(error: z.ZodError): Problem {
  const errors = error.issues
    .slice(0, MAX_REPORTED_FIELD_ERRORS)
    .map(({ path, message }) => ({ path: path.join('.'), message }));
  const detail = errors.map(({ path, message }) => (path ? `${path}: ${message}` : message)).join('; ');
  return new Problem('invalid', detail, errors, genericRefusals.invalid);
}

/** Like `schema.parse`, but throws a `Problem`. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw createValidationProblem(result.error);
  return result.data;
}
