import type { Job } from '../../job';
import type { AngleMode } from '../../settings';
import { applyFunction } from './functions';
import { power } from './power';
import { product } from './product';
import { addAll, atomsOf, partsOf, type Atom, type Sum } from './sum';
import { keeping } from './term';

/** Puts a value in place of each atom that is given one. It does not look inside atoms. */
export function replaceAtoms(sum: Sum, valueOf: (atom: Atom) => Sum | undefined): Sum {
  return addAll(
    sum.map((term) => {
      const replaced: Sum[] = [];
      const kept = keeping(term, ({ atom, exponent }) => {
        const value = valueOf(atom);
        if (value) replaced.push(power(value, exponent));
        return !value;
      });
      return replaced.length === 0 ? [term] : product([[kept], ...replaced]);
    }),
  );
}

/** Changes the sums directly inside the atoms. A change that gives back the very same sum is none. */
export function* changeParts(sum: Sum, angle: AngleMode, change: (part: Sum, atom: Atom) => Job<Sum>): Job<Sum> {
  const changed = new Map<string, Sum>();
  for (const atom of atomsOf(sum)) {
    const before = partsOf(atom);
    const after: Sum[] = [];
    for (const part of before) after.push(yield* change(part, atom));
    if (after.every((part, place) => part === before[place])) continue;
    changed.set(atom.key, atom.type === 'call' ? applyFunction(atom.name, after, angle) : after[0]);
  }
  return changed.size === 0 ? sum : replaceAtoms(sum, ({ key }) => changed.get(key));
}
