import { attempt, failPastLimit, type Problem } from '../errors';
import { LIMITS } from '../limits';
import type { Variable } from '../state';
import type { ProgramValue } from '../value';
import { nameFault, type NameFault } from './names';
import { parseObject } from './parse';
import { sourceOf } from './source';
import { standardSpelling } from './syntax/spellings';
import { stringSource, stringWriter, unescaped } from './syntax/stringLiterals';
import { SPACE, tokensOf, type Token } from './syntax/tokens';

interface ModuleProgram {
  readonly name: string;
  /** With its author's line breaks and comments. */
  readonly text: string;
  readonly value: ProgramValue;
}

export type SkipReason =
  | { readonly type: 'noEnd' | 'noName' | 'notAProgram' | 'repeatedName' }
  | { readonly type: 'badName'; readonly fault: NameFault }
  | { readonly type: 'badSource'; readonly problem: Problem };

export interface SkippedBlock {
  /** Empty where the block has none. */
  readonly name: string;
  /** Counting from 1. */
  readonly line: number;
  readonly reason: SkipReason;
}

interface Marker {
  readonly name: string;
  readonly index: number;
  /** How many `>` a mail reply has put before it. */
  readonly quoting: number;
}

const LINE_END = /\r\n|[\n\r\u2028\u2029]/;
const MARKER = new RegExp(`^([${SPACE}>]*)@([^${SPACE}@]+)[${SPACE}]*$`);
const LIKE_A_MARKER = new RegExp(`^@[^${SPACE}@]+[${SPACE}]*$`);
const FIXED_SPACE = /[\u00a0\u2007\u202f]/g;

/** What mail would change in a string, or import would take for mail's doing. */
const FRAGILE = '\u00a0\u2007\u202f“”‘’';
const oneLineString = stringWriter(FRAGILE);
const manyLineString = stringWriter(`${FRAGILE}@`);

function withTokens(text: string, rewrite: (token: Token, written: string) => string): string {
  let result = '';
  let copied = 0;
  for (const token of tokensOf(text)) {
    result += text.slice(copied, token.start) + rewrite(token, text.slice(token.start, token.end));
    copied = token.end;
  }
  return result.trim();
}

const forExport = (source: string): string =>
  withTokens(source, ({ type, text }, written) => {
    if (type === 'comment') return LIKE_A_MARKER.test(written) ? `@ ${written.slice(1)}` : written;
    if (type !== 'string') return written;
    const contents = unescaped(text);
    return contents.includes('\n') ? manyLineString(contents) : oneLineString(contents);
  });

const asImported = (source: string): string =>
  withTokens(source.replace(FIXED_SPACE, ' '), ({ type, text }, written) => {
    if (type === 'algebraic') return `'${text}'`;
    if (type !== 'string') return written;
    // Whatever curled the quotes around a string curled those inside it too.
    return stringSource(unescaped(written.startsWith('"') ? text : text.replace(/[‘’]/g, "'")));
  });

export function writeModule(programs: readonly Pick<Variable, 'name' | 'value' | 'text'>[]): string {
  const blocks = programs.map(({ name, value, text }) => `@${name}\n${forExport(text ?? sourceOf(value))}\n@end\n`);
  const module = blocks.join('\n');
  if (module.length > LIMITS.textLength) failPastLimit('textLength');
  return module;
}

function markersIn(lines: readonly string[]): Marker[] {
  return lines.flatMap((line, index) => {
    const parts = MARKER.exec(line);
    return parts ? [{ name: parts[2], index, quoting: parts[1].split('>').length - 1 }] : [];
  });
}

function readBlock(opener: Marker, lines: readonly string[]): ModuleProgram | SkippedBlock {
  const line = opener.index + 1;
  const name = standardSpelling(opener.name);
  const fault = nameFault(name);
  if (fault) return { name: opener.name, line, reason: { type: 'badName', fault } };

  const quoting = new RegExp(String.raw`^(?:\s*> ?){0,${opener.quoting}}`);
  const { result, problem } = attempt(() => {
    const text = asImported(lines.map((written) => written.replace(quoting, '')).join('\n'));
    return { text, value: parseObject(text) };
  });
  if (problem) return { name, line, reason: { type: 'badSource', problem } };
  const { text, value } = result;
  return value.kind === 'program' ? { name, text, value } : { name, line, reason: { type: 'notAProgram' } };
}

const isEnd = (marker: Marker | undefined): boolean => marker?.name.toLowerCase() === 'end';

/** Reads the blocks of a module, and runs nothing. */
export function readModule(module: string): { programs: ModuleProgram[]; skipped: SkippedBlock[] } {
  if (module.length > LIMITS.textLength) failPastLimit('textLength');
  const lines = module.split(LINE_END);
  const markers = markersIn(lines);
  const linesBefore = (place: number): string[] =>
    lines.slice(place === 0 ? 0 : markers[place - 1].index + 1, markers[place].index);
  const programs = new Map<string, ModuleProgram>();
  const skipped: SkippedBlock[] = [];

  for (let place = 0; place < markers.length; place++) {
    const opener = markers[place];
    const line = opener.index + 1;
    const isClosed = isEnd(markers.at(place + 1));
    // A program may be called `end`, so an `@end` opens a block unless it follows a source of its own.
    if (isEnd(opener) && (!isClosed || linesBefore(place).some((written) => /«|<</.test(written)))) {
      skipped.push({ name: '', line, reason: { type: 'noName' } });
    } else if (!isClosed) {
      skipped.push({ name: opener.name, line, reason: { type: 'noEnd' } });
    } else {
      const block = readBlock(opener, linesBefore(++place));
      if ('reason' in block) skipped.push(block);
      else if (programs.has(block.name)) skipped.push({ name: block.name, line, reason: { type: 'repeatedName' } });
      else programs.set(block.name, block);
    }
  }
  return { programs: [...programs.values()], skipped };
}
