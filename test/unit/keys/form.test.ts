import { describe, expect, test } from 'vitest';
import { evaluate } from '../../../src/engine/evaluate';
import { sourceOf } from '../../../src/engine/rpl/source';
import { calculate } from '../../support/engine';
import { keys, press, screen } from './press';

const storeProgram = { rpl: "« → a b 'a-b' » 'LESS' STO" };

describe('the input form', () => {
  test('takes its inputs one after another, and runs after the last', () => {
    expect(press('cmd:DIAG 3 ft ENTER')).toMatchObject({ fields: ['3 ft', null], focus: 1, stack: [] });
    expect(press('cmd:DIAG 3 ft ENTER 4 ft ENTER')).toMatchObject({ fields: undefined, stack: ['5 ft'] });
  });

  test('is filled from the levels that fit, and takes only those', () => {
    expect(press('9 ENTER 3 ft ENTER 4 ft cmd:DIAG').fields).toEqual(['3 ft', '4 ft']);
    expect(press('9 ENTER 3 ft ENTER 4 ft cmd:DIAG ENTER').stack).toEqual(['9', '5 ft']);
    expect(press('12 ft cmd:RISE')).toMatchObject({ fields: [null, '12 ft'], focus: 0 });
    expect(press('12 ft cmd:RISE 6 in ENTER ENTER').stack).toEqual(['6 ft']);
  });

  test('leaves levels that were all typed over', () => {
    expect(press('1 ft ENTER 2 ft cmd:DIAG 3 ft ENTER 4 ft ENTER').stack).toEqual(['1 ft', '2 ft', '5 ft']);
  });

  test('opens again on the values last used, so that one can change alone', () => {
    const once = 'cmd:DIAG 9 ft ENTER 12 ft ENTER cmd:DIAG';
    expect(press(once).fields).toEqual(['9 ft', '12 ft']);
    expect(press(`${once} 5 ft ENTER ENTER`).stack).toEqual(['15 ft', '13 ft']);
  });

  test('takes the slope that PITCH leaves, but not the cuts of a rafter', () => {
    expect(press('4 ft ENTER 8 ft cmd:PITCH ENTER cmd:RAFTER').fields).toEqual(['6 in', null]);
    expect(press('6 in ENTER 8 ft cmd:RAFTER ENTER cmd:HIP').fields).toEqual([null, null]);
  });

  test('takes a sum in a field', () => {
    expect(press('cmd:DIAG 26 ft ÷ 2 − 3/4 ENTER').fields[0]).toBe('12′ 11 1/4″');
    expect(press('cmd:DIAG 5 ft − 3 in ENTER').fields[0]).toBe('4.75 ft');
  });

  test('takes the second of two operators', () => {
    expect(press('cmd:DIAG 5 ft − − 2 ft ENTER').fields[0]).toBe('3 ft');
    expect(press('cmd:DIAG 5 ft × ÷ 2 ENTER').fields[0]).toBe('2.5 ft');
  });

  test('keeps its fields when its own key is pressed again', () => {
    expect(press('cmd:DIAG 3 ft ENTER 4 cmd:DIAG')).toMatchObject({ fields: ['3 ft', null], focus: 1, entry: '4' });
  });

  test('never lets a recalled value replace what is being typed', () => {
    const withWidth = (ids) => screen([{ rpl: "4_ft 'W' STO" }, ...keys(ids)]);
    expect(withWidth('cmd:DIAG 3 ft var:W').fields).toEqual(['3 ft', '4 ft']);
    expect(withWidth('cmd:DIAG 9 ft − var:W')).toMatchObject({ fields: [null, null], entry: '9 ft − ' });
    expect(withWidth('cmd:CIRCLE 3 ft var:W')).toMatchObject({
      entry: '3 ft',
      error: expect.stringContaining('one value'),
    });
  });

  test('takes no other levels in place of those that filled it', () => {
    const runAfter = (rpl) => screen([...keys('9 ENTER 3 ft ENTER 4 ft cmd:DIAG'), { rpl }, ...keys('ENTER')]).stack;
    expect(runAfter('1 MSTO')).toEqual(['9', '3 ft', '5 ft']);
    expect(runAfter('DUP 1 MSTO')).toEqual(['9', '5 ft']);
  });

  test('points to an empty or unfit field, and loses nothing', () => {
    expect(press('cmd:DIAG field:1 4 ft ENTER')).toMatchObject({
      fields: [null, '4 ft'],
      focus: 0,
      error: expect.stringContaining('Fill in'),
    });
    expect(press('cmd:DIAG 3 ENTER 4 ft ENTER')).toMatchObject({
      fields: ['3', '4 ft'],
      focus: 0,
      error: expect.stringContaining('Bad argument type'),
    });
    expect(press('3 ft cmd:DIAG 4 cancel')).toMatchObject({ fields: undefined, stack: ['3 ft'] });
  });

  test('a bare slope is settled by one of its readings, in a form and on the stack', () => {
    for (const inputs of [keys('cmd:RISE 6 ENTER 12 ft ENTER'), ['6', '12 ft', 'RISE']]) {
      const { state, error } = calculate(inputs);
      const reading = error.readings.find(({ value }) => value.unit.source === 'in');
      const settled = evaluate({ reading, command: error.command }, state).state;
      expect(settled.stack.flat().map((value) => sourceOf(value))).toEqual(['6_ft']);
      expect(settled).toMatchObject({ form: null, entry: { text: '' } });
    }
  });

  test('a bare slope has no readings where they would replace some other level or field', () => {
    const readingsAfter = (...inputs) => calculate(['6 30_ft', ...inputs], { mode: 'rpl' }).error.readings;
    const gable = "« → run pitch « pitch run RISE » » 'GABLE' STO";
    expect(readingsAfter('RISE')).toHaveLength(3);
    expect(readingsAfter('8 12_ft RISE')).toBeUndefined();
    expect(readingsAfter(gable, ...keys('SWAP var:GABLE'))).toBeUndefined();
    expect(readingsAfter(gable, ...keys('SWAP mode:ft var:GABLE ENTER'))).toBeUndefined();
  });

  test('opens for a program always in FT, and in RPL when the stack is too shallow', () => {
    expect(screen([storeProgram, ...keys('7 ENTER 2 var:LESS')]).fields).toEqual(['7', '2']);
    expect(screen([storeProgram, ...keys('7 SPC 2 var:LESS')], { mode: 'rpl' }).stack).toEqual(['5']);
    expect(screen([storeProgram, ...keys('7 var:LESS 3 ENTER')], { mode: 'rpl' }).stack).toEqual(['4']);
  });
});
