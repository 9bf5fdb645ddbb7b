import { parseObject } from '../../engine/rpl/parse';
import { namedInputs } from '../../engine/rpl/program';
import type { Translated } from '../../engine/settings';
import type { Variable } from '../../engine/state';
import type { Script } from '../replay';

export const CATEGORIES = ['construction', 'engineering', 'physics', 'course', 'plotting', 'equation library'] as const;

export type Category = (typeof CATEGORIES)[number];

interface ExampleSymbol {
  readonly sym: string;
  readonly meaning: Translated;
  /** RPL for the figure that the problem gives, or for a constant. A result has none. */
  readonly value?: string;
}

export interface Example extends Script {
  readonly id: string;
  readonly category: Category;
  readonly title: Translated;
  /** A lesson's explanation, in paragraphs. */
  readonly lesson?: Translated<readonly string[]>;
  readonly problem: Translated;
  /** Takes its figures from the calculator, as a caption does. */
  readonly answer: Translated;
  readonly assumes: Translated;
  /** One algebraic without its quotes, or several with `; ` between them. */
  readonly equation: string;
  readonly rplLine: string;
  readonly programName: string;
  readonly programSource: string;
  readonly symbols: readonly ExampleSymbol[];
  readonly diagram: string | null;
}

export const equationsOf = (example: Example): string[] => example.equation.split('; ');

/** The program as it is stored, with the meanings and figures that its input form shows. */
export function programOf({ programName, programSource, symbols }: Example): Variable {
  const value = parseObject(programSource);
  const inputs = value.kind === 'program' ? namedInputs(value) : [];
  const notes = symbols.flatMap(({ sym, meaning, value: sample }) =>
    sample !== undefined && inputs.includes(sym) ? [{ name: sym, meaning, sample }] : [],
  );
  return { name: programName, value, text: programSource, origin: 'example', notes };
}
