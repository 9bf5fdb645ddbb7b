import { fail, failPastLimit } from '../../errors';
import type { Job } from '../../job';
import { LIMITS } from '../../limits';
import type { AngleMode } from '../../settings';
import { leastLength } from '../form/forecast';
import { applyFunction } from '../form/functions';
import { inWrittenOrder } from '../form/order';
import { invert, product, wholePower } from '../form/product';
import { isPositive } from '../form/sign';
import {
  asRational,
  atomDependsOn,
  fromAtom,
  isZero,
  ONE,
  scale,
  symbol,
  ZERO,
  type Atom,
  type CallAtom,
  type Factor,
  type Sum,
  type Term,
} from '../form/sum';
import { asTerm, keeping, multiplyTerms } from '../form/term';
import * as Q from '../rational';
import { shortest } from '../simplify/shortest';
import { derivative, inRadians } from './derivative';
import { byChainRule, monomial, powerOfSeries, productOfSeries, ratio, Series, sumOfSeries } from './series';

/** Functions that are smooth wherever their derivative is, so that they follow from its series. */
const INTEGRABLE = new Set([
  'LN',
  'LOG',
  'ASIN',
  'ACOS',
  'ATAN',
  'ATAN2',
  'ASINH',
  'ACOSH',
  'ATANH',
  'TANH',
  'NDIST',
  'UTPN',
  'UTPT',
]);

const refuse = (): never => fail('undefinedResult', { code: 'noTaylorSeries' });

class Development {
  private readonly known = new Map<string, Series>();

  constructor(
    private readonly name: string,
    private readonly angle: AngleMode,
  ) {}

  *ofSum(sum: Sum): Job<Series> {
    const parts: Series[] = [];
    const moves = ({ atom }: Factor): boolean => atomDependsOn(atom, this.name);
    for (const term of sum) {
      let part = monomial([keeping(term, (factor) => !moves(factor))], 0);
      for (const { atom, exponent } of term.factors.filter(moves)) {
        part = productOfSeries(part, yield* this.raised(yield* this.ofAtom(atom), exponent));
      }
      parts.push(part);
    }
    return parts.length === 0 ? monomial(ZERO, 0) : sumOfSeries(parts);
  }

  private *raised(base: Series, exponent: Q.Rational): Job<Series> {
    if (Q.isOne(exponent)) return base;
    const first = (yield* base.firstTerm()) ?? refuse();
    // √(x⁴) is x², but √(x²) is |x|, which has a corner.
    const isSmooth =
      Q.isWhole(exponent) || (first.degree % 2 === 0 && Q.isEven(Q.multiply(exponent, ratio(first.degree, 1))));
    return isSmooth ? powerOfSeries(base, first, exponent) : refuse();
  }

  private *ofAtom(atom: Atom): Job<Series> {
    let series = this.known.get(atom.key);
    if (series) return series;
    if (atom.type === 'bracket') series = yield* this.ofSum(atom.sum);
    else if (atom.type === 'call') series = yield* this.ofCall(atom);
    else series = atom.type === 'sealed' ? this.refuseCall(atom.expr.name) : monomial(ONE, 1);
    this.known.set(atom.key, series);
    return series;
  }

  private refuseCall(name: string): never {
    fail('badArgumentValue', { code: 'noSeriesOf', name });
  }

  private call(name: string, ...args: Sum[]): Sum {
    return applyFunction(name, args, this.angle);
  }

  /** The series of something that must have a finite value at 0. */
  *finite(sum: Sum): Job<Series> {
    const series = yield* this.ofSum(sum);
    return (yield* series.hasPole()) ? refuse() : series;
  }

  private *ofCall(atom: CallAtom): Job<Series> {
    const { name, args } = atom;
    const [argument] = args;
    switch (name) {
      case 'EXP':
        return yield* this.exponential(atom, argument);
      case '^':
        return yield* this.exponential(atom, product([args[1], this.call('LN', argument)]));
      case 'SIN':
      case 'COS':
        return (yield* this.waves(argument, 'SIN', 'COS'))[Number(name === 'COS')];
      case 'SINH':
      case 'COSH':
        return (yield* this.waves(argument, 'SINH', 'COSH'))[Number(name === 'COSH')];
      case 'TAN':
        return yield* this.ofSum(product([this.call('SIN', argument), invert(this.call('COS', argument))]));
      case 'ABS':
        return productOfSeries(yield* this.sign(argument), yield* this.ofSum(argument));
      case 'SIGN':
        return yield* this.sign(argument);
      case 'XROOT':
        return asRational(argument) ? yield* this.oddRoot(argument, args[1]) : this.refuseCall(name);
      default:
        return INTEGRABLE.has(name) ? yield* this.byIntegration(atom) : this.refuseCall(name);
    }
  }

  private *valueAtZero({ name, args }: CallAtom): Job<Sum> {
    const values: Sum[] = [];
    for (const argument of args) values.push(yield* (yield* this.finite(argument)).at(0));
    const isOnEdge =
      isZero(values[0]) && (name === 'LN' || name === 'LOG' || (name === 'ATAN2' && !isPositive(values[1])));
    return isOnEdge ? refuse() : this.call(name, ...values);
  }

  private *exponential(atom: CallAtom, exponent: Sum): Job<Series> {
    const inner = yield* this.finite(exponent);
    // (1+x)^(1/x) has a value at 0 although its exponent has none.
    const isLimit = atom.name === '^' && (yield* (yield* this.ofSum(atom.args[1])).hasPole());
    const value = isLimit ? this.call('EXP', yield* inner.at(0)) : yield* this.valueAtZero(atom);
    const series: Series = byChainRule(value, inner, () => series);
    return series;
  }

  private *waves(argument: Sum, odd: string, even: string): Job<Series[]> {
    const phase = yield* this.finite(argument);
    const start = yield* phase.at(0);
    const { angle } = this;
    const inner =
      odd === 'SINH'
        ? phase
        : new Series(
            1,
            function* (degree) {
              return inRadians(yield* phase.at(degree), angle);
            },
            phase.end,
          );
    const sine: Series = byChainRule(this.call(odd, start), inner, () => cosine);
    const cosine: Series = byChainRule(this.call(even, start), inner, () => sine, odd === 'SINH' ? 1 : -1);
    return [sine, cosine];
  }

  private *sign(argument: Sum): Job<Series> {
    const first = yield* (yield* this.ofSum(argument)).firstTerm();
    return first && first.degree % 2 === 0 ? monomial(this.call('SIGN', first.coefficient), 0) : refuse();
  }

  private *oddRoot(index: Sum, radicand: Sum): Job<Series> {
    const base = yield* this.ofSum(radicand);
    const { degree, coefficient } = (yield* base.firstTerm()) ?? refuse();
    const exponent = Q.invert(index[0].coefficient);
    if (!Q.isWhole(Q.multiply(exponent, ratio(degree, 1)))) refuse();
    const fromOne = productOfSeries(monomial(invert(coefficient), 0), base);
    const root = powerOfSeries(fromOne, { degree, coefficient: ONE }, exponent);
    return productOfSeries(monomial(this.call('XROOT', index, coefficient), 0), root);
  }

  private *byIntegration(atom: CallAtom): Job<Series> {
    const value = yield* this.valueAtZero(atom);
    const slope = yield* this.finite(derivative(fromAtom(atom), this.name, this.angle));
    return new Series(0, function* (degree) {
      return degree === 0 ? value : scale(yield* slope.at(degree - 1), ratio(1, degree));
    });
  }
}

/** The terms of the Taylor polynomial about 0, lowest power first. A hole at 0, as in SIN(x)/x, is filled. */
export function* taylorTerms(sum: Sum, name: string, degree: number, angle: AngleMode): Job<Term[]> {
  if (degree > LIMITS.degree) failPastLimit('degree');
  const series = yield* new Development(name, angle).finite(sum);
  const terms: Term[] = [];
  let length = 0;
  for (let power = 0; power <= degree; power++) {
    const coefficient = yield* shortest(yield* series.at(power), angle);
    length += leastLength(coefficient);
    if (length > LIMITS.textLength) failPastLimit('textLength');
    const [variablePower] = wholePower(symbol(name), BigInt(power));
    if (!isZero(coefficient))
      terms.push(...(power === 0 ? inWrittenOrder(coefficient) : [multiplyTerms(asTerm(coefficient), variablePower)]));
  }
  return terms;
}
