import { expect, test } from 'vitest';
import { SKETCHES } from '../../../src/components/calculator/form/sketches';
import { inputsOf } from '../../../src/engine/keys/formInputs';

test.each([...SKETCHES])('the sketch of %s marks each of its inputs', (name, { inputs }) => {
  expect(inputs).toHaveLength(inputsOf(name, []).length);
});
