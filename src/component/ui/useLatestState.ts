import { useRef, useState } from 'react';

/** State that can also be read before the next render, as a press must after it has committed a typed number. */
export function useLatestState<Value>(initial: Value): [Value, (value: Value) => void, () => Value] {
  const [value, setValue] = useState(initial);
  const latest = useRef(value);
  function set(next: Value): void {
    latest.current = next;
    setValue(next);
  }
  return [value, set, () => latest.current];
}
