import type { Unsubscribe } from './subscription';

export interface Clipboard {
  copy(text: string): Promise<void>;
}

/** The phone's own small taps, asked for by meaning. */
export interface TapFeedback {
  give(meaning: 'select' | 'refuse'): void;
}

export interface Network {
  /** Calls the listener with the present state as soon as it is known, then on each change. */
  watch(listener: (online: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  onChange(listener: (foreground: boolean) => void): Unsubscribe;
}

export interface Device {
  os: 'ios' | 'android' | 'web';
  osVersion: string;
  model: string;
  appVersion: string;
}

export interface Clock {
  /** Milliseconds since 1970. */
  now(): number;
  /** Runs `task` once after `ms`; the result cancels it. */
  after(ms: number, task: () => void): Unsubscribe;
}

export interface Ids {
  /** A random UUID. */
  next(): string;
}
