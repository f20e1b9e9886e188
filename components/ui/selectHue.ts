import { hues, type Hue } from './theme';

const HUES = [hues.violet, hues.sky, hues.pink, hues.teal, hues.orange, hues.indigo, hues.lime];

/** Maps `seed` to a hue deterministically, so that a person or a folder keeps its colour. */
export function selectHue(seed: string): Hue {
  const checksum = [...seed].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return HUES[checksum % HUES.length] ?? hues.violet;
}
