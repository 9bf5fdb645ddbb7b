import type { Job } from '../../../job';
import type { AngleMode } from '../../../settings';
import { changeParts, replaceAtoms } from '../../form/replace';
import { containsAtom, negate, ONE, partsOf, type Atom, type CallAtom, type Sum } from '../../form/sum';
import { gather, whereDefined } from '../attempts';
import type { Unknown } from '../unknown';
import type { Method } from './method';

const PIECES = new Map<string, (args: readonly Sum[]) => readonly Sum[]>([
  ['ABS', ([inner]) => [negate(inner), inner]],
  ['SIGN', () => [negate(ONE), ONE]],
  ['MIN', (args) => args],
  ['MAX', (args) => args],
]);

function piecewiseCalls(sum: Sum, unknown: Unknown): { call: CallAtom; pieces: readonly Sum[] }[] {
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
  const cases = yield* gather(pieces, (piece) =>
    whereDefined(replacedEverywhere(sum, call, piece, solver.unknown.angle)),
  );
  if (call.name === 'SIGN') cases.push(call.args[0]);
  return yield* gather(cases, (equation) => solver.zerosOf(equation));
};
