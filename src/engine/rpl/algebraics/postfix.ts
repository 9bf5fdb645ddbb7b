import type { Command } from '../../commands/declare';
import { findCommand } from '../../commands/table';
import { isCall, type CallExpr, type Expr, type NameExpr } from '../../expr';
import type { Job } from '../../job';
import { exactResult, writtenNumber, type WrittenNumber } from './exactNumbers';

export interface Application {
  readonly op: 'apply';
  readonly call: CallExpr;
  /** None for a user's function or list. */
  readonly command: Command | undefined;
  readonly count: number;
}

/** The test of `IFTE` has been worked out. */
export interface Choice {
  readonly op: 'choose';
  readonly call: CallExpr;
  ifFalse: number;
  end: number;
}

/** An algebraic in the order in which it is worked out. */
export type Step =
  | (WrittenNumber & { readonly op: 'operand' })
  | { readonly op: 'name'; readonly name: NameExpr }
  | { readonly op: 'quoted'; readonly expr: Expr }
  | { readonly op: 'chosen'; readonly choice: Choice }
  | Application
  | Choice;

/** Something still to be laid out, or to be told the position that comes next. */
type Work = Expr | Step | ((position: number) => void);

const WORK_PER_SLICE = 500;

const application = (call: CallExpr, count: number, name: string = call.name): Application => ({
  op: 'apply',
  call,
  command: findCommand(name),
  count,
});

function choiceWork(call: CallExpr): Work[] {
  const [test, ifTrue, ifFalse] = call.args;
  const choice: Choice = { op: 'choose', call, ifFalse: 0, end: 0 };
  const mark =
    (place: 'ifFalse' | 'end'): Work =>
    (position) =>
      (choice[place] = position);
  return [test, choice, ifTrue, { op: 'chosen', choice }, mark('ifFalse'), ifFalse, mark('end')];
}

/** A negated term is subtracted, which for temperatures is not the same as adding its opposite. */
const chainWork = (call: CallExpr): Work[] =>
  call.args.flatMap((arg, place) => {
    if (place === 0) return [arg];
    return call.name === '+' && isCall(arg, 'NEG')
      ? [arg.args[0], application(call, 2, '-')]
      : [arg, application(call, 2)];
  });

function callWork(call: CallExpr): Work[] {
  const { name, args } = call;
  if (name === 'IFTE') return choiceWork(call);
  if (name === '+' || name === '*') return chainWork(call);
  const form = findCommand(name)?.inAlgebraic;
  const written = name === 'Σ' && isCall(args[0], '=') ? [...args[0].args, ...args.slice(1)] : args;
  const inStackOrder = form?.reversed ? written.toReversed() : written;
  const work = inStackOrder.map((expr, place): Work => (form?.quoted?.includes(place) ? { op: 'quoted', expr } : expr));
  return [...work, application(call, work.length)];
}

/** Puts the result in place of the last steps, if they are exact numbers. Tells whether they were all numbers. */
function addApplication(steps: Step[], application: Application, firstFree: number): boolean {
  const { command, count } = application;
  const from = steps.length - count;
  const numbers = from < firstFree ? [] : steps.slice(from).filter((step) => step.op === 'operand');
  const areNumbers = numbers.length > 0 && numbers.length === count;
  const result = areNumbers && command && exactResult(command, numbers);
  if (result) steps.splice(from, count, { op: 'operand', ...result });
  else steps.push(application);
  return areNumbers;
}

const laidOut = new WeakMap<Expr, readonly Step[]>();

export const knownSteps = (expr: Expr): readonly Step[] | undefined => laidOut.get(expr);

export function* layingOut(root: Expr): Job<readonly Step[]> {
  const steps: Step[] = [];
  const waiting: Work[] = [root];
  /** A jump lands here, so the steps before it stay as they are. */
  let firstFree = 0;
  for (let work = waiting.pop(), done = 1; work; work = waiting.pop(), done++) {
    if (done % WORK_PER_SLICE === 0) yield;
    if (typeof work === 'function') work((firstFree = steps.length));
    else if ('op' in work) {
      if (work.op !== 'apply') steps.push(work);
      else if (addApplication(steps, work, firstFree)) yield;
    } else if (work.type === 'call') for (const part of callWork(work).reverse()) waiting.push(part);
    else if (work.type === 'name') steps.push({ op: 'name', name: work });
    else steps.push({ op: 'operand', ...(work.type === 'number' ? writtenNumber(work) : { operand: work.quantity }) });
  }
  laidOut.set(root, steps);
  return steps;
}
