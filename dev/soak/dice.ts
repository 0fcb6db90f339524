import { v4 as uuid } from 'uuid';
import { seededRandom } from '../random';

export interface Dice {
  chance(probability: number): boolean;
  /** Undefined if there are no items. */
  pick<Item>(items: readonly Item[]): Item | undefined;
  weighted<Item>(choices: readonly [weight: number, item: Item][]): Item;
  uuid(): string;
}

export function seededDice(seed: number): Dice {
  const random = seededRandom(seed);
  return {
    chance: probability => random() < probability,
    pick: items => items[Math.floor(random() * items.length)],
    weighted(choices) {
      let left = random() * choices.reduce((sum, [weight]) => sum + weight, 0);
      return (choices.find(([weight]) => (left -= weight) < 0) ?? choices[0])[1];
    },
    uuid: () => uuid({ random: Uint8Array.from({ length: 16 }, () => random() * 256) }),
  };
}
