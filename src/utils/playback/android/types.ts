/** What an Android phone reports of its vibrator. */
export interface VibratorCapabilities {
  amplitudeControl: boolean;
}

export interface AndroidPass {
  /** Milliseconds until playback ends or the next pass starts. */
  durationMs: number;
}
