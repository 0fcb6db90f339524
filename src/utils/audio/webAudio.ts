import type { Audio, Sound } from '../services/audio';
import { soundSeconds } from './sound';

// The part of the Web Audio standard that Thrum uses. The phone's library and a browser both have it.

interface SoundBuffer {
  sampleRate: number;
  numberOfChannels: number;
  getChannelData(channel: number): Float32Array;
  copyToChannel(samples: Sound['samples'], channel: number): void;
}

interface GraphNode {
  connect(destination: unknown): unknown;
}

interface Context {
  state: string;
  currentTime: number;
  destination: unknown;
  resume(): Promise<void>;
  suspend(): Promise<void>;
  createBuffer(channels: number, length: number, sampleRate: number): SoundBuffer;
  createGain(): GraphNode & { gain: { setTargetAtTime(value: number, when: number, pace: number): unknown } };
  createBufferSource(): GraphNode & {
    buffer: SoundBuffer | null;
    loop: boolean;
    start(when: number, offset: number): void;
    stop(when: number): void;
  };
}

interface WebAudio {
  createContext(sampleRate: number): Context;
  decode(file: ArrayBuffer, sampleRate: number): Promise<SoundBuffer>;
}

const FADE_SECONDS = 0.015;
/** Running hardware drains the battery, but waking it delays a Play. */
const IDLE_SECONDS = 20;

/** Starts a sound, and returns what fades it out. */
function startSound(context: Context, sound: Sound, from: number, loop: boolean): () => void {
  const buffer = context.createBuffer(1, sound.samples.length, sound.sampleRate);
  buffer.copyToChannel(sound.samples, 0);
  const source = context.createBufferSource();
  const fader = context.createGain();
  source.buffer = buffer;
  source.loop = loop;
  source.connect(fader);
  fader.connect(context.destination);
  source.start(0, from);
  return () => {
    fader.gain.setTargetAtTime(0, context.currentTime, FADE_SECONDS / 5);
    source.stop(context.currentTime + FADE_SECONDS);
  };
}

/** The audio service over an implementation of Web Audio. */
export function webAudioService(platform: WebAudio): Audio {
  // The phone's library does not resample a buffer, so each sample rate has its own context.
  const contexts = new Map<number, Context>();
  let fadeOut: (() => void) | undefined;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  let turn = 0;
  // A context says that it is running until its suspension has gone through.
  let isResting = false;

  function restAfter(seconds: number): void {
    idleTimer = setTimeout(
      () => {
        isResting = true;
        contexts.forEach(context => context.suspend().catch(() => {}));
      },
      (seconds + IDLE_SECONDS) * 1000,
    );
  }

  function silence(): void {
    turn++;
    clearTimeout(idleTimer);
    fadeOut?.();
    fadeOut = undefined;
  }

  return {
    async play(sound, { from, loop, onStart }) {
      silence();
      const ownTurn = turn;
      const context = contexts.get(sound.sampleRate) ?? platform.createContext(sound.sampleRate);
      contexts.set(sound.sampleRate, context);
      if (isResting || context.state !== 'running') await context.resume();
      isResting = false;
      if (turn !== ownTurn) return;
      fadeOut = startSound(context, sound, from, loop);
      if (!loop) restAfter(soundSeconds(sound));
      onStart?.();
    },
    stop() {
      silence();
      restAfter(0);
    },
    async decode(bytes, sampleRate) {
      // A copy, because the decoder takes over the whole buffer that it is given.
      const buffer = await platform.decode(new Uint8Array(bytes).buffer, sampleRate);
      const channels = Array.from({ length: buffer.numberOfChannels }, (_, i) => buffer.getChannelData(i));
      return { channels, sampleRate: buffer.sampleRate };
    },
  };
}
