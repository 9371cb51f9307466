/** The outcome of parsing typed or pasted text: a value, or a problem that has its own message. */
export type ParseResult<Value, Problem extends string> =
  { value: Value; problem?: undefined } | { value?: undefined; problem: Problem };
