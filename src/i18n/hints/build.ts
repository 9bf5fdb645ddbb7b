import type { BuildHint, Requirement } from '../../engine/commands/build/hints';
import { buildLabels } from '../build';
import { defineStrings, type HintWording } from '../strings';

const requirements = defineStrings<Record<Requirement, string>>(
  {
    anyLength: 'a length',
    length: 'a length over zero, with its unit',
    area: 'an area over zero',
    volume: 'a volume over zero',
    bagVolume: 'the volume that one bag makes, not its weight',
    amount: 'a number, length, area, volume or mass over zero',
    lengthOrNumber: 'a length or a plain number, over zero',
    likeTheRise: 'like the rise: both lengths, or both plain numbers',
    slope: 'an angle between 0° and 90°, or inches of rise per 12″, up to 24 in',
    corner: 'an angle between 0° and 360°',
    spring: 'an angle between 0° and 90°, from the wall',
    bend: 'an angle over 0°, up to 90°',
    wholeNumber: 'a whole number, 1 or more',
    percent: 'a number from 1 to 100: 10 for 10%',
    longerThanSide: 'longer than the side',
    shorterThanRun: 'less than the run',
    roomForGaps: 'small enough to leave gaps in the opening',
  },
  {
    anyLength: 'una longitud',
    length: 'una longitud mayor que cero, con su unidad',
    area: 'un área mayor que cero',
    volume: 'un volumen mayor que cero',
    bagVolume: 'el volumen que rinde un saco, no su peso',
    amount: 'un número, longitud, área, volumen o masa mayor que cero',
    lengthOrNumber: 'una longitud o un número mayor que cero',
    likeTheRise: 'como la altura: dos longitudes o dos números sin unidad',
    slope: 'un ángulo entre 0° y 90°, o pulgadas de altura por cada 12″, hasta 24 in',
    corner: 'un ángulo entre 0° y 360°',
    spring: 'un ángulo entre 0° y 90°, desde la pared',
    bend: 'un ángulo mayor que 0°, hasta 90°',
    wholeNumber: 'un número entero, 1 o más',
    percent: 'un número de 1 a 100: 10 para el 10 %',
    longerThanSide: 'mayor que el lado',
    shorterThanRun: 'menor que el tramo horizontal',
    roomForGaps: 'menor, para que queden huecos en el vano',
  },
);

export const buildHints = defineStrings<HintWording<BuildHint>>(
  {
    buildArgument: ({ argument, mustBe }) => `${buildLabels.en[argument]} must be ${requirements.en[mustBe]}.`,
    bareSlope: 'A slope needs its unit: inches of rise per 12″, or degrees.',
  },
  {
    buildArgument: ({ argument, mustBe }) => `«${buildLabels.es[argument]}» debe ser ${requirements.es[mustBe]}.`,
    bareSlope: 'La pendiente necesita su unidad: pulgadas de altura por cada 12″, o grados.',
  },
);
