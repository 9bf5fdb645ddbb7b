import { failPastLimit } from '../../errors';
import type { Job } from '../../job';
import { LIMITS } from '../../limits';
import * as Q from '../rational';
import { combinations, forecast, leastLength, type SumPower } from './forecast';
import {
  asRational,
  contentOf,
  factorOf,
  isCallTo,
  isZero,
  ONE,
  partsOf,
  scale,
  Total,
  withCoefficient,
  type Factor,
  type Sum,
  type Term,
} from './sum';
import { multiplyTerms, normalTerm, termPower } from './term';

const PRODUCTS_PER_PAUSE = 500;
const FORECAST_ERROR = 1.2;
/** From this power on, each squaring lengthens a sum at least as many times as the last one did. */
const STEADY_GROWTH_FROM = 100;
const TOO_FEW_TO_FORECAST = 200;

/** The whole powers of a sum that a factor holds, and the factor without them: (x+1)^(5/2) is (x+1)²·√(x+1). */
function closedSum({ atom, exponent }: Factor): (SumPower & { rest: Factor }) | undefined {
  if (atom.type === 'name' || Q.isNegative(exponent)) return undefined;
  const index = atom.type === 'bracket' ? Q.ONE : isCallTo(atom, 'XROOT') ? asRational(atom.args[0]) : undefined;
  const count = index && Q.floor(Q.divide(exponent, index));
  if (!count) return undefined;
  const [sum] = partsOf(atom).slice(-1);
  return { sum, count: Number(count), rest: factorOf(atom, Q.subtract(exponent, Q.multiply(index, Q.of(count)))) };
}

const isOpen = (term: Term): boolean => !term.factors.some(closedSum);

export const isExpanded = (sum: Sum): boolean => sum.every(isOpen);

/** Multiplies out, and refuses as soon as it is clear that the result is longer than the room it has. */
class Expansion {
  private products = 0;

  constructor(private readonly room: number) {}

  *ofSum(sum: Sum): Job<Sum> {
    if (isExpanded(sum)) return sum;
    const total = new Total();
    let lengthAdded = 0;
    for (const term of sum) {
      const opened = isOpen(term) ? [term] : yield* this.ofTerm(term);
      for (const part of opened) total.add(part);
      lengthAdded += leastLength(opened);
      if (lengthAdded > this.room) lengthAdded = leastLength(this.checked(total.toSum())) / 2;
    }
    return total.toSum();
  }

  private *ofTerm({ coefficient, factors }: Term): Job<Sum> {
    const powers: SumPower[] = [];
    const others: Factor[] = [];
    for (const factor of factors) {
      const closed = closedSum(factor);
      if (closed) powers.push({ sum: yield* this.ofSum(closed.sum), count: closed.count });
      others.push(closed?.rest ?? factor);
    }
    if (powers.some(({ sum }) => isZero(sum))) return [];
    const repeated = powers.filter(({ sum, count }) => sum.length > 1 && count > 1);
    if (repeated.length > 1) this.foreseeTerms(repeated);
    // Whole coefficients multiply far faster than fractions, so the fractions wait until the end.
    let fraction = Q.isWhole(coefficient) ? Q.ONE : coefficient;
    let result: Sum = [normalTerm(Q.divide(coefficient, fraction), others)];
    for (const { sum, count } of powers) {
      if (!Number.isSafeInteger(count)) failPastLimit('textLength');
      const content = sum.every((term) => Q.isWhole(term.coefficient)) ? Q.ONE : contentOf(sum);
      fraction = Q.multiply(fraction, Q.power(content, BigInt(count)));
      result = yield* this.times(result, yield* this.power(scale(sum, Q.divide(Q.ONE, content)), count));
    }
    return Q.isOne(fraction) ? result : yield* this.times([withCoefficient(ONE[0], fraction)], result);
  }

  private *times(a: Sum, b: Sum): Job<Sum> {
    if (a.length === 1 && a[0].key === '' && Q.isOne(a[0].coefficient)) return b;
    const total = new Total();
    for (let i = 0; i < a.length; i++) {
      // A square has each mixed product twice.
      const left = a === b ? withCoefficient(a[i], Q.multiply(a[i].coefficient, Q.TWO)) : a[i];
      for (let j = a === b ? i : 0; j < b.length; j++) if (this.addProduct(total, i === j ? a[i] : left, b[j])) yield;
    }
    return this.checked(yield* this.ofSum(total.toSum()));
  }

  private *power(sum: Sum, count: number): Job<Sum> {
    if (count === 1) return sum;
    if (sum.length === 1) return yield* this.ofSum([termPower(sum[0], BigInt(count))]);
    const choices = combinations(count + sum.length - 1, sum.length - 1);
    const terms = choices < TOO_FEW_TO_FORECAST ? choices : this.foreseeTerms([{ sum, count }]);
    // Where most of the multinomial's terms would be alike, squaring makes fewer products.
    const bySquaring = choices > terms * Math.max(1, terms / 8);
    return yield* bySquaring || count === 2 ? this.bySquaring(sum, count) : this.multinomial(sum, count);
  }

  private *bySquaring(sum: Sum, count: number, squaringsLeft: number = 0): Job<Sum> {
    if (count === 1) return sum;
    const half = yield* this.bySquaring(sum, Math.floor(count / 2), squaringsLeft + 1);
    const square = yield* this.times(half, half);
    if (count >= STEADY_GROWTH_FROM) {
      const length = leastLength(square);
      if (length * (length / leastLength(half)) ** squaringsLeft > this.room) failPastLimit('textLength');
    }
    return count % 2 === 0 ? square : yield* this.times(square, sum);
  }

  private *multinomial(sum: Sum, count: number): Job<Sum> {
    const powers = sum.map((term) => Array.from({ length: count + 1 }, (_, k) => termPower(term, BigInt(k))));
    const last = sum.length - 1;
    const total = new Total();
    const pending = [{ place: 0, left: count, chosen: ONE[0] }];
    for (let next = pending.pop(); next; next = pending.pop()) {
      const { place, left, chosen } = next;
      if (place === last || left === 0) {
        if (this.addProduct(total, chosen, powers[last][left])) yield;
        continue;
      }
      for (let k = 0, ways = 1n; k <= left; ways = (ways * BigInt(left - k)) / BigInt(++k)) {
        const weighted = withCoefficient(chosen, Q.multiply(chosen.coefficient, Q.of(ways)));
        pending.push({ place: place + 1, left: left - k, chosen: multiplyTerms(weighted, powers[place][k]) });
      }
    }
    return this.checked(yield* this.ofSum(total.toSum()));
  }

  /** Says whether it is time for a pause. */
  private addProduct(total: Total, left: Term, right: Term): boolean {
    total.add(multiplyTerms(left, right));
    if (++this.products % PRODUCTS_PER_PAUSE !== 0) return false;
    if (this.products > total.size / 2) {
      this.checked(total.toSum());
      this.products = 0;
    }
    return true;
  }

  private foreseeTerms(powers: readonly SumPower[]): number {
    const { terms, length } = forecast(powers);
    return length > this.room * FORECAST_ERROR ? failPastLimit('textLength') : terms;
  }

  private checked(sum: Sum): Sum {
    return leastLength(sum) > this.room ? failPastLimit('textLength') : sum;
  }
}

/** Opens every bracket above the line. It leaves alone what is inside functions, roots and denominators. */
export const expand = (sum: Sum, room: number = LIMITS.textLength): Job<Sum> => new Expansion(room).ofSum(sum);
