import { useState } from "react";

/** The value or, once it has become null, what it was: a screen keeps its content while it slides away. */
export function useLastPresent<Value>(value: Value | null | undefined): Value | null | undefined {
  const [last, setLast] = useState(value);
  if (value && value !== last) setLast(value);
  return value ?? last ?? value;
}
