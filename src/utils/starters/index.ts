import { GAME } from './game';
import { INTERFACE } from './interface';
import { NATURE } from './nature';
import type { Meter, Recipe, Stroke } from './notation';
import { NOTIFICATION } from './notification';
import { RHYTHM } from './rhythm';

const RECIPES = {
  Interface: INTERFACE,
  Notification: NOTIFICATION,
  Game: GAME,
  Nature: NATURE,
  Rhythm: RHYTHM,
} satisfies Record<string, Recipe[]>;

type StarterCategory = keyof typeof RECIPES;

export interface Starter {
  /** No two starters share one. */
  name: string;
  category: StarterCategory;
  /** One line on when to use it. */
  use: string;
  strokes: Stroke[];
  meter?: Meter;
}

export const STARTER_CATEGORIES = Object.keys(RECIPES) as StarterCategory[];

export const STARTERS: Starter[] = STARTER_CATEGORIES.flatMap(category =>
  RECIPES[category].map(([name, use, ...parts]) => ({
    name,
    category,
    use,
    strokes: parts.filter(part => part.kind !== 'meter'),
    meter: parts.find(part => part.kind === 'meter'),
  })),
);

/** The starters, of one category or of all, that mention every word of the query. */
export function findStarters(query: string, category: StarterCategory | null = null): Starter[] {
  const words = query.toLowerCase().split(/\s+/);
  return STARTERS.filter(starter => {
    const text = `${starter.name} ${starter.category} ${starter.use}`.toLowerCase();
    return (!category || starter.category === category) && words.every(word => text.includes(word));
  });
}
