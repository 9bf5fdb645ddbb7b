export const abs = (n: bigint): bigint => (n < 0n ? -n : n);

export function gcd(first: bigint, second: bigint): bigint {
  let kept = first;
  for (let divisor = second; divisor !== 0n;) {
    const remainder = kept % divisor;
    kept = divisor;
    divisor = remainder;
  }
  return abs(kept);
}

export const lcm = (m: bigint, n: bigint): bigint => (m === 0n ? 0n : abs((m / gcd(m, n)) * n));

/** The remainder that has the sign of the divisor. */
export function flooredRemainder(dividend: bigint, divisor: bigint): bigint {
  const remainder = dividend % divisor;
  return remainder !== 0n && remainder < 0n !== divisor < 0n ? remainder + divisor : remainder;
}

export function modularPower(base: bigint, exponent: bigint, modulus: bigint): bigint {
  let result = 1n;
  for (const bit of exponent.toString(2)) {
    result = (result * result) % modulus;
    if (bit === '1') result = (result * base) % modulus;
  }
  return result;
}

/** The square root, rounded down, of a number that a double can approximate. */
export function wholeSquareRoot(n: bigint): bigint {
  if (n === 0n) return 0n;
  const improved = (guess: bigint): bigint => (guess + n / guess) >> 1n;
  let root = improved(BigInt(Math.ceil(Math.sqrt(Number(n)))));
  while (root * root > n) root = improved(root);
  return root;
}
