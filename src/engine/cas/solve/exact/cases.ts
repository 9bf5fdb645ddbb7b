import type { Job } from '../../../job';
import type { AngleMode } from '../../../settings';
import { gather, whereDefined } from '../../attempts';
import { changeParts, replaceAtoms } from '../../form/replace';
import { containsAtom, negate, ONE, partsOf, subtract, type Atom, type CallAtom, type Sum } from '../../form/sum';
import type { Unknown } from '../unknown';
import { assuming, type Method } from './method';

/** What a function is, wherever its condition is 0 or more. */
type Piece = readonly [value: Sum, condition: Sum];

const eitherSide = (border: Sum, below: Sum, above: Sum): Piece[] => [
  [below, negate(border)],
  [above, border],
];

const PIECES = new Map<string, (args: readonly Sum[]) => Piece[]>([
  ['ABS', ([inner]) => eitherSide(inner, negate(inner), inner)],
  ['SIGN', ([inner]) => eitherSide(inner, negate(ONE), ONE)],
  ['MIN', ([a, b]) => eitherSide(subtract(a, b), a, b)],
  ['MAX', ([a, b]) => eitherSide(subtract(b, a), a, b)],
]);

function piecewiseCalls(sum: Sum, unknown: Unknown): { call: CallAtom; pieces: Piece[] }[] {
  return unknown.kernelsOf(sum).flatMap((call) => {
    const pieces = call.type === 'call' && PIECES.get(call.name)?.(call.args);
    return pieces ? { call, pieces } : partsOf(call).flatMap((part) => piecewiseCalls(part, unknown));
  });
}

function* replacedEverywhere(sum: Sum, atom: Atom, value: Sum, angle: AngleMode): Job<Sum> {
  if (!containsAtom(sum, ({ key }) => key === atom.key)) return sum;
  const outer = replaceAtoms(sum, ({ key }) => (key === atom.key ? value : undefined));
  return yield* changeParts(outer, angle, (part) => replacedEverywhere(part, atom, value, angle));
}

/** Solves with each piece of an `ABS`, `SIGN`, `MIN` or `MAX` in its place. */
export const byCases: Method = function* (sum, solver) {
  const [first] = piecewiseCalls(sum, solver.unknown);
  if (!first) return undefined;
  const { call, pieces } = first;
  const roots = yield* gather(pieces, function* ([value, condition]) {
    const [equation] = yield* whereDefined(replacedEverywhere(sum, call, value, solver.unknown.angle));
    return equation ? assuming([condition], yield* solver.zerosOf(equation)) : [];
  });
  return call.name === 'SIGN' ? roots.concat(yield* solver.zerosOf(call.args[0])) : roots;
};
