import { ONE, plus } from '../../numbers/real';
import { convert, multiply } from '../../units/arithmetic';
import { parseUnit } from '../../units/unit';
import { defineBuild } from './declare';
import { amount, area, bagVolume, length, PERCENT, volume } from './inputs';
import { neededFor, scaled } from './results';

export const WASTE = defineBuild({
  name: 'WASTE',
  inputs: [amount('quantity'), PERCENT],
  example: ['320_ft^2 10 WASTE', ['352_ft^2']],
  run: (quantity, percent) => ({ withWaste: scaled(quantity, plus(ONE, percent.dividedBy(100))) }),
});

export const STUDS = defineBuild({
  name: 'STUDS',
  inputs: [length('length'), length('spacing')],
  example: ['12_ft 16_in STUDS', ['10']],
  run: (wall, spacing) => ({ studs: plus(neededFor(wall, spacing), ONE) }),
});

export const SHEETS = defineBuild({
  name: 'SHEETS',
  inputs: [area('area'), area('areaOfOne')],
  example: ['500_ft^2 32_ft^2 SHEETS', ['16']],
  run: (whole, one) => ({ pieces: neededFor(whole, one) }),
});

export const BDFT = defineBuild({
  name: 'BDFT',
  inputs: [length('thickness'), length('width'), length('length')],
  example: ['2_in 6_in 12_ft BDFT', ['12_bdft']],
  run: (thickness, width, long) => ({ lumber: convert(multiply(multiply(thickness, width), long), parseUnit('bdft')) }),
});

export const BAGS = defineBuild({
  name: 'BAGS',
  inputs: [volume('volume'), bagVolume('yield')],
  example: ['1_yd^3 0.6_ft^3 BAGS', ['45']],
  run: (whole, oneBag) => ({ bags: neededFor(whole, oneBag) }),
});
