import type { VibratorCapabilities } from './types';

/** What this phone can play, in plain words. */
export function describeVibrator(capabilities: VibratorCapabilities): string {
  const { amplitudeControl, primitiveMs, maxEnvelopePoints } = capabilities;
  if (maxEnvelopePoints > 0) {
    return 'This phone plays intensity, sharpness and smooth fades. A long or very busy pattern keeps its rhythm, but may lose its sharpness.';
  }
  const motor = amplitudeControl
    ? 'This phone plays intensity and fades, but a buzz feels the same at any sharpness.'
    : "This phone's motor is either on or off. It plays the rhythm, with longer pulses for stronger events.";
  return primitiveMs.CLICK > 0 ? `${motor} Most patterns made only of taps play as crisp clicks.` : motor;
}
