import { z } from 'zod';
import { type AppError, isAppError } from './errors';

/** Reports `error` as a zod issue, on `error.field` when it has one. */
export function addErrorIssue(context: z.RefinementCtx, error: AppError): void {
  const path = error.field ? [error.field] : [];
  context.addIssue({ code: 'custom', message: error.message, params: { error }, path });
}

/** Builds a string schema from `parseText`, which receives trimmed text and throws an `AppError`. */
export function createField<Value>(parseText: (text: string) => Value): z.ZodType<Value, string> {
  return z.string().transform((text, context) => {
    try {
      return parseText(text.trim());
    } catch (error) {
      if (!isAppError(error)) throw error;
      addErrorIssue(context, error);
      return z.NEVER;
    }
  });
}

/** Returns one error per issue, with the issue's dotted path as its `field`. */
export function listFieldErrors(zodError: z.ZodError): AppError[] {
  return zodError.issues.map((issue) => {
    const cause: unknown = issue.code === 'custom' && issue.params?.error;
    // Any other issue means that the caller passed a value of the wrong type.
    if (!isAppError(cause)) throw zodError;
    return cause.withField(issue.path.join('.'));
  });
}

/** Parses a command's `input`, and throws the first field error. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: z.input<Schema>,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw listFieldErrors(result.error)[0] ?? result.error;
  return result.data;
}
