import type { Span } from '../../errors';
import type { Control, Instruction, Word } from '../program';
import { failSyntax } from './tokens';

type Stage = 'if' | 'then' | 'else' | 'case' | 'branch' | 'trap' | 'count' | 'do' | 'until' | 'while' | 'repeat';

interface Rule {
  readonly op: Control;
  /** What follows the word. With none, the word closes the structure. */
  readonly stage?: Stage;
  /** It jumps to just after the structure's first word, its next word, or its last. */
  readonly to?: 'first' | 'next' | 'last';
}

const rules = (byWord: Record<string, Rule>): ReadonlyMap<string, Rule> => new Map(Object.entries(byWord));

const OPENERS = rules({
  IF: { op: 'mark', stage: 'if' },
  CASE: { op: 'mark', stage: 'case' },
  IFERR: { op: 'trap', stage: 'trap', to: 'next' },
  FOR: { op: 'loop', stage: 'count' },
  START: { op: 'loop', stage: 'count' },
  DO: { op: 'mark', stage: 'do' },
  WHILE: { op: 'mark', stage: 'while' },
});

/** The words that may end each stage, the usual one first. */
const GRAMMAR: Record<Stage, ReadonlyMap<string, Rule>> = {
  if: rules({ THEN: { op: 'unless', stage: 'then', to: 'next' } }),
  then: rules({ END: { op: 'mark' }, ELSE: { op: 'jump', stage: 'else', to: 'next' } }),
  else: rules({ END: { op: 'mark' } }),
  case: rules({ END: { op: 'mark' }, THEN: { op: 'unless', stage: 'branch', to: 'next' } }),
  branch: rules({ END: { op: 'jump', stage: 'case', to: 'last' } }),
  trap: rules({ THEN: { op: 'untrap', stage: 'then', to: 'next' } }),
  count: rules({ NEXT: { op: 'next', to: 'first' }, STEP: { op: 'step', to: 'first' } }),
  do: rules({ UNTIL: { op: 'mark', stage: 'until' } }),
  until: rules({ END: { op: 'unless', to: 'first' } }),
  while: rules({ REPEAT: { op: 'unless', stage: 'repeat', to: 'next' } }),
  repeat: rules({ END: { op: 'jump', to: 'first' } }),
};

const WORDS = new Set([OPENERS, ...Object.values(GRAMMAR)].flatMap((byWord) => [...byWord.keys()]));

export const isStructureWord = (word: string): boolean => WORDS.has(word);

interface OpenStructure {
  readonly opener: Word;
  readonly first: number;
  readonly waiting: Record<'next' | 'last', Word[]>;
  stage: Stage;
}

/** Adds the structure words of one program to its code, checking their order and filling in their jumps. */
export class Structures {
  private readonly open: OpenStructure[] = [];

  constructor(private readonly code: Instruction[]) {}

  /** `counter` is the name after `FOR`. */
  add(word: string, { start, end }: Span, counter?: Word): void {
    const { code, open } = this;
    const inner = open.at(-1);
    const opening = OPENERS.get(word);
    const rule = opening ?? (inner && GRAMMAR[inner.stage].get(word));
    if (!rule) failSyntax({ code: 'outOfPlace', word }, { start, end });

    const added: Word = { op: rule.op, start, end, word, target: 0 };
    code.push(added);
    if (counter) code.push(counter);
    if (opening?.stage) {
      open.push({ opener: added, first: code.length, waiting: { next: [], last: [] }, stage: opening.stage });
    }

    const structure = open[open.length - 1];
    this.land(structure.waiting.next);
    if (rule.to === 'first') added.target = structure.first;
    else if (rule.to) structure.waiting[rule.to].push(added);
    if (rule.stage) {
      structure.stage = rule.stage;
    } else {
      this.land(structure.waiting.last);
      open.pop();
    }
  }

  finish(): void {
    const unclosed = this.open.at(-1);
    if (!unclosed) return;
    const [closer] = GRAMMAR[unclosed.stage].keys();
    failSyntax({ code: 'neverClosed', opener: unclosed.opener.word, closer }, unclosed.opener);
  }

  private land(jumps: Word[]): void {
    for (const jump of jumps.splice(0)) jump.target = this.code.length;
  }
}
