let state = 12_345;

/** A seeded Lehmer generator, so that training is repeatable. */
export function getRandomNumber(min = 0, max = 1): number {
  state = (state * 48_271) % 2_147_483_647;
  return min + (state / 2_147_483_647) * (max - min);
}

export function getRandomInteger(min: number, max: number): number {
  return Math.floor(getRandomNumber(min, max + 1));
}

export function pickRandom<Value>(values: readonly Value[]): Value {
  const value = values[getRandomInteger(0, values.length - 1)];
  if (value === undefined) throw new RangeError('values is empty');
  return value;
}
