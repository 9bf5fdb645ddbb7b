import { fail } from '../errors';
import { unlabelled } from '../rpl/objects';
import { SLOT_COUNT } from '../state';
import { add, negate, subtract } from '../units/arithmetic';
import type { Quantity } from '../value';
import { defineCommand, type Command, type Machine } from './declare';
import { quantity, wholeBetween } from './readers';

const slot = wholeBetween(1, SLOT_COUNT);

const heldIn = (number: number, { registers }: Machine): Quantity | null => registers.slots[number - 1];

function hold(value: Quantity | null, number: number, machine: Machine): void {
  machine.change({ slots: machine.registers.slots.toSpliced(number - 1, 1, value && unlabelled(value)) });
}

export const MEM_COMMANDS: readonly Command[] = [
  defineCommand({ name: 'MSTO', takes: [quantity, slot], example: ['8_ft 1 MSTO 1 MRCL', ['8_ft']], run: hold }),
  defineCommand({
    name: 'MRCL',
    takes: [slot],
    example: ['16_in 2 MSTO 2 MRCL 3 *', ['48_in']],
    run: (number, machine) => heldIn(number, machine) ?? fail('emptySlot'),
  }),
  defineCommand({
    name: 'M+',
    takes: [quantity, slot],
    example: ['8_ft 1 MSTO 6_in 1 M+ 1 MRCL', ['8.5_ft']],
    run(x, number, machine) {
      const held = heldIn(number, machine);
      hold(held ? add(held, x) : x, number, machine);
    },
  }),
  defineCommand({
    name: 'M-',
    takes: [quantity, slot],
    example: ['8_ft 1 MSTO 6_in 1 M- 1 MRCL', ['7.5_ft']],
    run(x, number, machine) {
      const held = heldIn(number, machine);
      hold(held ? subtract(held, x) : negate(x), number, machine);
    },
  }),
  defineCommand({
    name: 'MCLR',
    takes: [slot],
    example: ['8_ft 1 MSTO 1 MCLR 5 1 M+ 1 MRCL', ['5']],
    run: (number, machine) => hold(null, number, machine),
  }),
];
