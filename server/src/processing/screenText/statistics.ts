export function computeMean(values: number[]): number {
  let sum = 0;
  for (const value of values) sum += value;
  return sum / values.length;
}

export function computeCovariance(first: number[], second: number[]): number {
  const firstMean = computeMean(first);
  const secondMean = computeMean(second);
  let sum = 0;
  for (let index = 0; index < first.length; index++) {
    sum += ((first[index] ?? 0) - firstMean) * ((second[index] ?? 0) - secondMean);
  }
  return sum / first.length;
}

export function measureRange(values: number[] | Float32Array): { center: number; length: number } {
  let min = Infinity;
  let max = -Infinity;
  for (const value of values) {
    min = Math.min(min, value);
    max = Math.max(max, value);
  }
  return { center: (min + max) / 2, length: max - min };
}
