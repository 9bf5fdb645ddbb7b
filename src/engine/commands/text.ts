import { fail, failPastLimit } from '../errors';
import { LIMITS } from '../limits';
import { ONE } from '../numbers/real';
import { stringValue } from '../rpl/objects';
import { textOf } from '../rpl/source';
import { quantityOf } from '../units/quantity';
import { defineCommand, defineTask, type Command } from './declare';
import { anything, string, wholeBetween } from './readers';

const LAST_CODE_POINT = 0x10ffff;

/** After this many in one line, each message replaces the one before, so that an endless loop can't fill the memory. */
const MOST_MESSAGES = 1_000;

const isSurrogate = (codePoint: number): boolean => codePoint >= 0xd800 && codePoint <= 0xdfff;

export const TEXT_COMMANDS: readonly Command[] = [
  defineCommand({
    name: '→STR',
    takes: [anything],
    example: ['{ 1 2 } →STR', ['"{ 1 2 }"']],
    run: (value, { settings }) => stringValue(textOf(value, settings)),
  }),
  defineTask({
    name: 'STR→',
    takes: [string],
    example: ['"3 4 +" STR→', ['7']],
    run: (text, machine) => machine.runText(text),
  }),
  defineTask({
    name: 'OBJ→',
    takes: [anything],
    example: ['3_ft OBJ→', ['3', '1_ft']],
    *run(value, machine) {
      if (value.kind === 'string') return yield* machine.runText(value.text);
      if (value.kind === 'list') return [...value.items, value.items.length];
      if (value.kind === 'unit') return [value.magnitude, quantityOf(ONE, value.unit)];
      fail('badArgumentType', { code: 'needsKind', kind: 'composite' });
    },
  }),
  defineCommand({
    name: 'NUM',
    takes: [string],
    example: ['"A" NUM', ['65']],
    run: (text) => text.codePointAt(0) ?? fail('badArgumentValue', { code: 'needsContents' }),
  }),
  defineCommand({
    name: 'CHR',
    takes: [wholeBetween(0, LAST_CODE_POINT)],
    example: ['241 CHR', ['"ñ"']],
    run: (codePoint) =>
      isSurrogate(codePoint) ? fail('badArgumentValue') : stringValue(String.fromCodePoint(codePoint)),
  }),
  defineCommand({
    name: 'SREPL',
    takes: [string, string, string],
    example: ['"2x4x8" "x" " by " SREPL', ['"2 by 4 by 8"', '2']],
    run(text, old, replacement) {
      if (old === '') fail('badArgumentValue', { code: 'needsContents' });
      const pieces = text.split(old);
      const count = pieces.length - 1;
      if (text.length + count * (replacement.length - old.length) > LIMITS.textLength) failPastLimit('textLength');
      return [stringValue(pieces.join(replacement)), count];
    },
  }),
  defineCommand({
    name: 'MSGBOX',
    takes: [string],
    example: ['12 DUP " studs" + MSGBOX', ['12']],
    run(text, { messages }) {
      messages[Math.min(messages.length, MOST_MESSAGES - 1)] = text;
    },
  }),
];
