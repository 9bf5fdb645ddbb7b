import { differentiated, expanded, factored, simplified, taylorPolynomial } from '../cas/algebra';
import { catching } from '../cas/attempts';
import { substitute } from '../cas/substitute';
import { callExpr } from '../expr';
import { realOf, ZERO } from '../numbers/real';
import type { Bindings } from '../rpl/machine';
import { algebraicValue } from '../rpl/objects';
import { ListBuilder, withinLimits } from '../rpl/values/extent';
import { isQuantity, realValue, type Value } from '../value';
import {
  areBranches,
  assignment,
  eachExpression,
  namesAndValues,
  polynomialAt,
  sidesOf,
  withFractions,
} from './algebraValues';
import { defineCommand, defineTask, type Command, type Machine, type Task } from './declare';
import { anything, expression, list, name, sideOfEquation, wholeBetween } from './readers';
import { eachItem } from './shared/eachItem';
import { workedOut } from './shared/workedOut';
import { INTEGRAL_COMMAND, ROOT_COMMAND, SOLVE_COMMAND } from './solvers';

const index = wholeBetween(-Number.MAX_SAFE_INTEGER, Number.MAX_SAFE_INTEGER);

/** A longer sum is not written out, so each of its names needs a value. */
const MOST_WRITTEN_TERMS = 100;

function evaluatedWith(f: Value, values: Bindings, machine: Machine): Task<Value> {
  // As locals, quantities keep the guard digits that they would lose as text.
  if (values.every(([, value]) => isQuantity(value)))
    return machine.evaluate(algebraicValue(expression(f)), { locals: values });
  const exprs = new Map(values.map(([key, value]) => [key, sideOfEquation(value)]));
  return machine.evaluate(withinLimits(algebraicValue(substitute(expression(f), exprs))));
}

/** Of the branches that `SOLVE` lists, those that are not real for these values are no solutions, and are left out. */
function* eachEvaluatedWith(f: Value, values: Bindings, machine: Machine): Task<Value> {
  if (f.kind !== 'list' || !areBranches(f.items)) {
    return yield* eachItem(f, (item) => evaluatedWith(item, values, machine));
  }
  const real = new ListBuilder();
  for (const branch of f.items) {
    const { result } = yield* catching(['notReal'], evaluatedWith(branch, values, machine));
    if (result) real.add([result]);
  }
  return real.finish();
}

function* sum(k: string, first: Value, last: Value, f: Value, machine: Machine): Task<Value> {
  const from = index(yield* workedOut(first, machine));
  const to = index(yield* workedOut(last, machine));
  const mayHaveNames = f.kind === 'algebraic' && to - from < MOST_WRITTEN_TERMS;
  let total: Value | undefined;
  for (let count = from; count <= to; count++) {
    const locals: Bindings = [[k, realValue(realOf(count))]];
    const term = yield* mayHaveNames ? machine.evaluate(f, { locals }) : machine.toNumber(f, { locals });
    total = total ? yield* machine.apply('ADD', [total, term]) : term;
  }
  return total ?? realValue(ZERO);
}

export const ALG_COMMANDS: readonly Command[] = [
  defineTask({
    name: 'EXPAND',
    takes: [anything],
    example: ["'(x+1)^2' EXPAND", ["'x^2+2*x+1'"]],
    run: (f, { settings }) => eachExpression(f, (expr) => expanded(expr, settings.angle)),
  }),
  defineTask({
    name: 'DERIV',
    takes: [anything, name],
    example: ["'x^3' 'x' DERIV", ["'3*x^2'"]],
    run: (f, x, { settings }) => eachExpression(f, (expr) => differentiated(expr, x, settings.angle)),
  }),
  SOLVE_COMMAND,
  defineTask({
    name: 'FACTOR',
    takes: [anything],
    example: ["'x^2-x-6' FACTOR", ["'(x+2)*(x-3)'"]],
    run: (f, { settings }) => eachExpression(f, (expr) => factored(expr, settings.angle)),
  }),
  defineTask({
    name: 'SIMPLIFY',
    takes: [anything],
    example: ["'(x^2-1)/(x-1)' SIMPLIFY", ["'x+1'"]],
    run: (f, { settings }) => eachExpression(f, (expr) => simplified(expr, settings.angle)),
  }),
  defineCommand({
    name: 'SUBST',
    takes: [expression, assignment],
    example: ["'x^2' 'x=y+1' SUBST", ["'(y+1)^2'"]],
    run: (f, values) => algebraicValue(substitute(f, values)),
  }),
  defineTask({
    name: '|',
    takes: [anything, namesAndValues],
    example: ["'x^2+y' { x 3 y 4 } |", ['13']],
    run: eachEvaluatedWith,
  }),
  defineTask({
    name: '→NUM',
    takes: [anything],
    example: ["'3/8' →NUM", ['0.375']],
    run: (value, machine) => eachItem(value, (item) => machine.toNumber(item)),
  }),
  defineTask({
    name: '→Q',
    takes: [anything],
    example: ['0.75 →Q', ["'3/4'"]],
    run: (x, { settings }) => withFractions(x, settings, false),
  }),
  defineTask({
    name: '→Qπ',
    takes: [anything],
    example: ['135 D→R →Qπ', ["'3*π/4'"]],
    run: (x, { settings }) => withFractions(x, settings, true),
  }),
  ROOT_COMMAND,
  defineTask({
    name: 'TAYLR',
    takes: [anything, name, wholeBetween(0)],
    example: ["'EXP(x)' 'x' 3 TAYLR", ["'1+x+x^2/2+x^3/6'"]],
    run: (f, x, degree, { settings }) => eachExpression(f, (expr) => taylorPolynomial(expr, x, degree, settings.angle)),
  }),
  INTEGRAL_COMMAND,
  defineTask({
    name: 'Σ',
    takes: [name, anything, anything, anything],
    inAlgebraic: { quoted: [0, 3] },
    example: ["'k' 1 10 'k^2' Σ", ['385']],
    run: sum,
  }),
  defineCommand({
    name: '=',
    takes: [sideOfEquation, sideOfEquation],
    example: ["'x^2' 9 =", ["'x^2=9'"]],
    run: (left, right) => algebraicValue(callExpr('=', [left, right])),
  }),
  defineCommand({
    name: 'EQ→',
    takes: [anything],
    example: ["'x^2=9' EQ→", ["'x^2'", '9']],
    run: sidesOf,
  }),
  defineTask({
    name: 'PEVAL',
    takes: [list, anything],
    example: ['{ 2 0 -1 } 5 PEVAL', ['49']],
    run: (coefficients, x, { settings }) => eachItem(x, (item) => polynomialAt(coefficients, item, settings.angle)),
  }),
];
