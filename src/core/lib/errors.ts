/**
 * Maps each expected failure to the parameters of its message. A module adds its own codes by
 * declaration merging; the translation catalogue must then cover them or it fails to compile.
 */
export interface ErrorParameters {
  /** The trader declined or stopped the operation; the UI shows no error for it. */
  cancelled: NoParameters;
  notFound: NoParameters;
  required: NoParameters;
  textTooLong: { maxLength: number };
  numberInvalid: { text: string };
  numberAmbiguous: NoParameters;
  numberNegative: NoParameters;
  numberNotPositive: NoParameters;
  numberTooLarge: NoParameters;
  tooManyDecimals: { maxDecimalCount: number };
  integerRequired: NoParameters;
  percentOutOfRange: NoParameters;
  dateInvalid: { text: string };
  dateInFuture: NoParameters;
  emailInvalid: NoParameters;
  currencyUnknown: { text: string };
}

export type NoParameters = Record<string, never>;
export type ErrorCode = keyof ErrorParameters;

/** An expected failure, which the UI translates. `field` names the input that caused it. */
export class AppError<Code extends ErrorCode = ErrorCode> extends Error {
  readonly code: Code;
  readonly parameters: ErrorParameters[Code];
  readonly field: string | undefined;

  constructor(code: Code, parameters: ErrorParameters[Code], field?: string) {
    super(`${field ? `${field}: ` : ''}${code} ${JSON.stringify(parameters)}`);
    this.name = 'AppError';
    this.code = code;
    this.parameters = parameters;
    this.field = field;
  }

  /** Returns the same failure, attributed to `field`. */
  withField(field: string): AppError<Code> {
    return new AppError(this.code, this.parameters, field);
  }
}

export function isAppError<Code extends ErrorCode>(error: unknown, code?: Code): error is AppError<Code> {
  return error instanceof AppError && (code === undefined || error.code === code);
}

export function requireRow<Row>(row: Row | undefined): Row {
  if (row === undefined) throw new AppError('notFound', {});
  return row;
}
