import type { Command } from '../../commands/declare';
import { attempt, fail } from '../../errors';
import type { Expr } from '../../expr';
import { ONE, ZERO } from '../../numbers/real';
import type { Machine } from '../../rpl/machine';
import type { Instruction, ProgramBody } from '../../rpl/program';
import { findLocal } from '../../rpl/runtime/locals';
import { siMagnitude } from '../../units/arithmetic';
import { findConstant } from '../../units/constants';
import { withMagnitude } from '../../units/quantity';
import { isQuantity, type Quantity, type Value } from '../../value';
import { CONSTANTS, DEFINITIONS, type Definition } from '../interval/definitions';
import { applied, divide, invert, PI, product, rational, subtract, sum, UNKNOWN } from '../interval/formula';
import type { Formula } from '../interval/formula';
import { fromReal } from '../interval/real';
import * as Q from '../rational';

/** What interval arithmetic can bound of a function, between the points at which it is sampled. */
export interface Outline {
  /** The function itself, where it is an algebraic in plain numbers that intervals can follow throughout. */
  readonly formula?: Formula;
  /** Its largest parts that they can follow, in SI units, and a pole for each place at which it may jump. */
  readonly parts: readonly Formula[];
}

/** Nothing stands for a value that intervals cannot follow. */
type Part = Formula | undefined;
type Locals = ReadonlyMap<string, Part>;

const MOST_VALUES = 2000;
const MOST_DEPTH = 50;

const difference: Definition = ([a, b]) => subtract(a, b);
const zeroAtWholes: Definition = ([x]) => applied({ name: 'sin' }, product([PI, x]));

const FUNCTIONS = new Map<string, Definition>([...DEFINITIONS, ['-', difference], ['=', difference], ['ADD', sum]]);

/** For a function that jumps, what is 0 where it does. */
const BORDERS = new Map<string, Definition>([
  ...['<', '>', '≤', '≥'].map((name) => [name, difference] as const),
  ...['FLOOR', 'CEIL', 'IP', 'FP'].map((name) => [name, zeroAtWholes] as const),
  ['MOD', ([x, y], angle) => zeroAtWholes([divide(x, y)], angle)],
]);

/** Reads an algebraic or a program, each branch and loop once, and runs none of it. */
class Reading {
  readonly parts = new Set<Formula>();
  isPlain = true;
  private stack: Part[] = [];
  private hasAngleUnit = false;
  private values = 0;
  private depth = 0;
  private readonly unknown: Locals;

  constructor(
    name: string,
    like: Quantity,
    private readonly machine: Machine,
  ) {
    const [origin, one] = [ZERO, ONE].map((magnitude) => this.inSi(withMagnitude(like, magnitude)));
    const x = like.kind === 'real' ? UNKNOWN : sum([origin, product([subtract(one, origin), UNKNOWN])]);
    this.unknown = new Map([[name, x]]);
  }

  evaluate(value: Value | undefined, args: readonly Part[] = [...this.unknown.values()]): Part {
    const outer = this.stack;
    this.stack = [...args];
    this.run(value, this.unknown);
    const result = this.stack.pop();
    this.stack = outer;
    return result;
  }

  private inSi(quantity: Quantity): Formula {
    this.isPlain &&= quantity.kind === 'real';
    this.hasAngleUnit ||= quantity.kind === 'unit' && quantity.unit.angle !== 0;
    return fromReal(siMagnitude(quantity));
  }

  private take(count: number): Part[] {
    return Array.from({ length: count }, () => this.stack.pop()).reverse();
  }

  private run(value: Value | undefined, locals: Locals): void {
    if (++this.values > MOST_VALUES || ++this.depth > MOST_DEPTH) fail('noResult');
    if (value?.kind === 'program') this.runBody(value.body, locals);
    else if (value?.kind === 'algebraic') this.stack.push(this.ofExpr(value.expr, locals));
    else this.stack.push(value && isQuantity(value) ? this.inSi(value) : undefined);
    this.depth--;
  }

  private runBody(body: ProgramBody, locals: Locals): void {
    this.isPlain = false;
    const stacksIfFalse = new Map<number, Part[]>();
    body.code.forEach((instruction, place) => {
      if (instruction.op === 'unless') {
        this.stack.pop();
        stacksIfFalse.set(instruction.target, [...this.stack]);
      } else if (instruction.op === 'jump') this.stack = stacksIfFalse.get(place + 1) ?? this.stack;
      else this.follow(instruction, body, locals);
    });
  }

  private follow(instruction: Instruction, { scope }: ProgramBody, locals: Locals): void {
    switch (instruction.op) {
      case 'push':
        return this.run(instruction.value, locals);
      case 'command':
        return this.runCommand(instruction.command);
      case 'bind': {
        const { names, value } = instruction;
        const bound = this.take(names.length).map((part, place) => [names[place], part] as const);
        return this.run(value, new Map([...locals, ...bound]));
      }
      case 'name': {
        const { word } = instruction;
        if (locals.has(word)) this.stack.push(locals.get(word));
        else this.run(findLocal(scope, word)?.value ?? this.machine.recall(word), this.unknown);
        return;
      }
      case 'loop':
        this.take(2);
    }
  }

  private runCommand(command: Command): void {
    const args = this.take(command.takes.length);
    if (command.shape === 'function') {
      this.stack.push(this.call(command.name, command.inAlgebraic?.reversed ? args.toReversed() : args));
    } else if (command.shape === 'plain' && command.sources) {
      this.stack.push(...command.sources.map((place) => args[place]));
    } else this.stack = [];
  }

  private ofExpr(expr: Expr, locals: Locals): Part {
    if (expr.type === 'number') return rational(Q.parse(expr.text));
    if (expr.type === 'quantity') return this.inSi(expr.quantity);
    const { name } = expr;
    if (expr.type === 'name') {
      if (locals.has(name)) return locals.get(name);
      const stored = this.machine.recall(expr);
      return stored ? this.evaluate(stored, []) : CONSTANTS.get(name);
    }
    if (name === 'CONST' && expr.args[0].type === 'name')
      return this.evaluate(findConstant(expr.args[0].name)?.quantity);
    const args = expr.args.map((arg) => this.ofExpr(arg, locals));
    const stored = this.machine.recall(name);
    return stored?.kind === 'program' ? this.evaluate(stored, args) : this.call(name, args);
  }

  private call(name: string, args: Part[]): Part {
    if (!args.every((arg) => arg !== undefined)) return undefined;
    // In SI an angle is in radians.
    const angle = this.hasAngleUnit ? 'rad' : this.machine.settings.angle;
    const border = BORDERS.get(name)?.(args, angle);
    if (border) this.parts.add(invert(border));
    const value = FUNCTIONS.get(name)?.(args, angle);
    if (!value) return CONSTANTS.get(name);
    for (const arg of args) this.parts.delete(arg);
    this.parts.add(value);
    return value;
  }
}

/** `like` has the unit of the unknown. What is too long or too deep to read is outlined as far as it was read. */
export function outlineOf(f: Value, name: string, like: Quantity, machine: Machine): Outline {
  const reading = new Reading(name, like, machine);
  const { result } = attempt(() => reading.evaluate(f));
  return { formula: reading.isPlain ? result : undefined, parts: [...reading.parts] };
}
