import { useState } from 'react';

/** Returns `value`, or while `isFrozen` the value that it had before. */
export function useFrozenValue<Value>(value: Value, isFrozen: boolean): Value {
  const [frozenValue, setFrozenValue] = useState(value);
  if (!isFrozen && frozenValue !== value) {
    setFrozenValue(value);
  }
  return isFrozen ? frozenValue : value;
}
