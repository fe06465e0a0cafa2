import { z } from 'zod';

/** Words zod's default messages for people who fill in a form. A schema's own message still wins. */
const describeIssue: z.core.$ZodErrorMap = (issue) => {
  if (issue.code === 'invalid_type' && ['number', 'int'].includes(issue.expected))
    return 'Enter a whole number';
  if (issue.code === 'invalid_type' && issue.input === null) return 'Fill in this field';
  if (issue.code === 'invalid_value') return 'Choose one';
  if (issue.code === 'too_small') {
    const minimum = Number(issue.minimum);
    if (issue.origin === 'array') return `Choose at least ${minimum}`;
    if (issue.origin !== 'string') return `Enter ${minimum} or more`;
    return minimum === 1 ? 'Fill in this field' : `Use at least ${minimum} characters`;
  }
  if (issue.code === 'too_big') {
    const maximum = Number(issue.maximum);
    if (issue.origin === 'array') return `Choose at most ${maximum}`;
    return issue.origin === 'string' ? `Use at most ${maximum} characters` : `Enter ${maximum} or less`;
  }
  return undefined;
};

// `jitless` keeps zod from calling `new Function`, which the Content-Security-Policy forbids.
z.config({ jitless: true, customError: describeIssue });
