import { expect } from 'vitest';
import { attempt } from '../../../src/engine/errors';
import { finish } from '../../../src/engine/job';
import { fromPayload, toPayload } from '../../../src/engine/payload';
import { parseObject } from '../../../src/engine/rpl/parse';
import { runLine } from '../../../src/engine/rpl/run';
import { sourceOf } from '../../../src/engine/rpl/source';
import { FRESH_STATE, type Memory } from '../../../src/engine/state';
import { hostFor } from '../../../src/i18n/host';

export const host = hostFor('en');

export const run = (line: string, memory: Memory = FRESH_STATE) => finish(runLine(line, memory, host));

/** The stack that a line leaves, as one text. Each level must also survive being printed and being stored. */
export function stackOf(line: string, memory?: Memory) {
  const levels = run(line, memory).memory.stack.flat();
  for (const value of levels) {
    expect(sourceOf(parseObject(sourceOf(value)))).toBe(sourceOf(value));
    expect(toPayload(fromPayload(toPayload(value)))).toBe(toPayload(value));
  }
  return levels.map(sourceOf).join(' ');
}

/** The message with which a line fails, and the text that it marks. */
export function failureOf(line: string, memory?: Memory) {
  const { problem } = attempt(() => run(line, memory));
  if (!problem) throw new Error(`It did not fail: ${line.slice(0, 80)}`);
  return { message: host.describe(problem), marked: problem.span && line.slice(problem.span.start, problem.span.end) };
}
