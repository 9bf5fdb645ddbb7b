import type { Command } from '../commands/declare';
import type { Span } from '../errors';
import type { AlgebraicValue, ProgramValue, Value } from '../value';
import type { Scope } from './runtime/locals';

/**
 * What a structure's word does. `mark` does nothing, `unless` jumps on a false test, `trap` and `untrap` enclose what
 * `IFERR` watches, `loop` takes the bounds, and `counter` is the name after `FOR`.
 */
export type Control = 'mark' | 'jump' | 'unless' | 'trap' | 'untrap' | 'loop' | 'counter' | 'next' | 'step';

export interface Word extends Span {
  readonly op: Control | 'name';
  readonly word: string;
  /** The instruction to which it may jump. */
  target: number;
}

export interface Binding extends Span {
  readonly op: 'bind';
  readonly names: readonly string[];
  readonly value: ProgramValue | AlgebraicValue;
}

/** There is one for each thing written, so the same list serves to run a program and to print it. */
export type Instruction =
  | Word
  | Binding
  | (Span & { readonly op: 'push'; readonly value: Value })
  | (Span & { readonly op: 'command'; readonly command: Command });

export interface ProgramBody {
  readonly code: readonly Instruction[];
  /** Stands for the line that its spans point into. */
  readonly origin?: symbol;
  /** The locals around the place where it was written. */
  readonly scope?: Scope;
  /** One command that was written in a list, where it shows without `« »`. */
  readonly bare?: boolean;
}

export const commandValue = (command: Command): ProgramValue => ({
  kind: 'program',
  body: { code: [{ op: 'command', start: 0, end: 0, command }], bare: true },
});

/** The names of a leading `→`. */
export function namedInputs({ body }: ProgramValue): readonly string[] {
  const first = body.code.at(0);
  return first?.op === 'bind' ? first.names : [];
}

/** A program's words and objects, in written order. */
export function partsOf({ code }: ProgramBody): (string | Value)[] {
  return code.flatMap((instruction) => {
    if (instruction.op === 'push') return instruction.value;
    if (instruction.op === 'bind') return ['→', ...instruction.names, instruction.value];
    return instruction.op === 'command' ? instruction.command.name : instruction.word;
  });
}
