import { useRef, useState } from 'react';

/** Runs `work` one at a time, so that a double tap does not do it twice. */
export function useBusy(work: () => Promise<unknown>): [isBusy: boolean, run: () => void] {
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  function mark(value: boolean): void {
    isRunning.current = value;
    setIsBusy(value);
  }
  function run(): void {
    if (isRunning.current) return;
    mark(true);
    void work().finally(() => mark(false));
  }
  return [isBusy, run];
}
