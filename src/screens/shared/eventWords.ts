import type { Choice } from '../../component/ui/Choices';
import type { EventType, HapticEvent } from '../../utils/pattern/types';
import { decimals } from '../../utils/words';

export const TYPE_WORDS: Record<EventType, string> = { transient: 'Transient', continuous: 'Continuous' };

export const TYPE_CHOICES: Choice<EventType>[] = [
  { value: 'transient', label: TYPE_WORDS.transient },
  { value: 'continuous', label: TYPE_WORDS.continuous },
];

export function eventTitle(event: HapticEvent): string {
  return `${TYPE_WORDS[event.type]} at ${decimals(event.time)} s`;
}

export function eventDetail({ type, duration, intensity, sharpness }: HapticEvent): string {
  const levels = `Intensity ${decimals(intensity)}, sharpness ${decimals(sharpness)}`;
  return type === 'continuous' ? `${levels}, for ${decimals(duration)} s` : levels;
}
