import { abs } from '../numbers/integers';

const LOG10_OF_2 = Math.log10(2);

/** How many bits the magnitude takes. */
export function bitLength(n: bigint): number {
  const size = Math.abs(Number(n));
  if (size < 2 ** 32) return 32 - Math.clz32(size);
  // A double tells far sooner than the digits do, unless it is all but a power of two.
  const bits = Math.log2(size);
  if (Math.abs(bits - Math.round(bits)) > 1e-9) return Math.ceil(bits);
  const hex = abs(n).toString(16);
  return 4 * hex.length + 28 - Math.clz32(parseInt(hex[0], 16));
}

/** The base-10 logarithm of the magnitude, beyond the range of doubles too. */
export function log10(n: bigint): number {
  const size = Math.abs(Number(n));
  if (size < Infinity) return Math.log10(size);
  const dropped = bitLength(n) - 64;
  return log10(n >> BigInt(dropped)) + dropped * LOG10_OF_2;
}

/** The root of a number that is not negative, rounded down. */
export function integerRoot(n: bigint, index: number): bigint {
  if (n < 2n) return n;
  const bits = log10(n) / LOG10_OF_2 / index;
  const dropped = Math.max(0, Math.floor(bits) - 40);
  const order = BigInt(index);
  // Newton's steps fall steadily to the root from a first guess that is just too high.
  let root = BigInt(Math.ceil(2 ** (bits - dropped) * (1 + 1e-9))) << BigInt(dropped);
  for (;;) {
    const next = ((order - 1n) * root + n / root ** (order - 1n)) / order;
    if (next >= root) return root;
    root = next;
  }
}
