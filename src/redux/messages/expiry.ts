import type { Runtime } from '../types';
import { messageDismissed } from './slice';

const GLANCE_MS = 1800;
const MS_PER_LETTER = 55;

/** A message stays for as long as it takes to read. */
export function startMessageExpiry({ listen, dispatch, getState, services: { clock } }: Runtime): void {
  let cancel = (): void => {};
  listen({
    predicate: (_action, state, before) => state.messages !== before.messages,
    effect() {
      cancel();
      const message = getState().messages.current;
      if (message)
        cancel = clock.after(GLANCE_MS + message.text.length * MS_PER_LETTER, () =>
          dispatch(messageDismissed()),
        );
    },
  });
}
