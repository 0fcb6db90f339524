import type { Unsubscribe } from '../src/utils/services/subscription';

export interface Listeners<Value> {
  add(listener: (value: Value) => void): Unsubscribe;
  tell(value: Value): void;
}

export function listeners<Value>(): Listeners<Value> {
  const all = new Set<(value: Value) => void>();
  return {
    add(listener) {
      all.add(listener);
      return () => all.delete(listener);
    },
    tell: value => all.forEach(listener => listener(value)),
  };
}
