import type { Job } from '../../job';
import type { AngleMode } from '../../settings';
import { expand } from '../form/expand';
import { isDivisor, splitAtLine } from '../form/fraction';
import { divide } from '../form/product';
import { changeParts } from '../form/replace';
import { addAll, contentOf, scale, withCoefficient, type Sum, type Term } from '../form/sum';
import { keeping } from '../form/term';
import * as Q from '../rational';
import { wholeBrackets } from './brackets';

/** A denominator of several terms is multiplied out, and stands once under all the terms that it divides. */
function* overSharedDenominators(sum: Sum): Job<Sum> {
  if (sum.every((term) => wholeBrackets(term).length === 0)) return sum;
  const parts: Sum[] = [];
  const fractions = new Map<string, { above: Term[]; below: Term }>();
  for (const term of sum) {
    const below = withCoefficient(splitAtLine(term).below, Q.ONE);
    const fraction = fractions.get(below.key) ?? { above: [], below };
    fraction.above.push(keeping(term, (factor) => !isDivisor(factor)));
    if (wholeBrackets(term).length > 0) fractions.set(below.key, fraction);
    else parts.push([term]);
  }
  for (const { above, below } of fractions.values()) {
    const clearing = Q.of(contentOf(above).denominator);
    parts.push(divide(scale(above, clearing), yield* expand(scale([below], clearing))));
  }
  return addAll(parts);
}

/** Multiplies out inside functions, roots and denominators too. */
export function* expandFully(sum: Sum, angle: AngleMode): Job<Sum> {
  return yield* overSharedDenominators(yield* expandThroughout(sum, angle));
}

function* expandThroughout(sum: Sum, angle: AngleMode): Job<Sum> {
  const outside = yield* expand(sum);
  const inside = yield* changeParts(outside, angle, (part, atom) =>
    atom.type === 'call' ? expandFully(part, angle) : expandThroughout(part, angle),
  );
  return inside === outside ? outside : yield* expand(inside);
}
