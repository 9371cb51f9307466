/** The outcome of parsing typed or pasted text: a value, or a validation error that has its own message. */
export type ParseResult<Value, ValidationError extends string> =
  | { value: Value; validationError?: undefined }
  | { value?: undefined; validationError: ValidationError };
