/** Mono samples from −1 to 1. */
export interface Sound {
  samples: Float32Array<ArrayBuffer>;
  sampleRate: number;
}

export interface DecodedSound {
  channels: Float32Array[];
  sampleRate: number;
}

export interface Audio {
  /**
   * Replaces whatever is sounding, and mixes with other apps' music. Resolves once the sound has started,
   * `from` seconds in. A loop then repeats the whole sound. `onStart` is called in the same tick as the
   * start, and not at all if the sound is stopped or replaced first.
   */
  play(sound: Sound, options: { from: number; loop: boolean; onStart?(): void }): Promise<void>;
  stop(): void;
  /** Decodes a compressed sound file. Rejects if the platform cannot read it. */
  decode(bytes: Uint8Array, sampleRate: number): Promise<DecodedSound>;
}
