/** Outcome of an operation that has expected failures. Screens map `code` to a message. */
export type Result<Value, Code extends string> =
  { ok: true; value: Value } | { ok: false; code: Code };
