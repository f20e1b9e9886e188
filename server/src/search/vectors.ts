type Vector = ArrayLike<number>;

const INT8_MAX = 127;

export function computeCosine(first: Vector, second: Vector): number {
  let product = 0;
  let firstSquares = 0;
  let secondSquares = 0;
  for (let index = 0; index < first.length; index++) {
    const firstValue = first[index] ?? 0;
    const secondValue = second[index] ?? 0;
    product += firstValue * secondValue;
    firstSquares += firstValue ** 2;
    secondSquares += secondValue ** 2;
  }
  return product / (Math.sqrt(firstSquares * secondSquares) || 1);
}

/** Quantizes to one signed byte per dimension. The scale is dropped, since cosine ignores it. */
export function encodeEmbedding(embedding: Float32Array): Buffer {
  const scale = INT8_MAX / Math.max(...embedding.map(Math.abs));
  return Buffer.from(Int8Array.from(embedding, (value) => Math.round(value * scale)).buffer);
}

export function decodeEmbedding(bytes: Buffer): Int8Array {
  return new Int8Array(bytes.buffer, bytes.byteOffset, bytes.length);
}

/** Returns a PostgreSQL bit string. The Hamming distance of two approximates their angle. */
export function encodeSigns(embedding: Float32Array): string {
  return Array.from(embedding, (value) => (value > 0 ? '1' : '0')).join('');
}
