import type { NumberHint } from '../../engine/numbers/hints';
import { defineStrings, type HintWording } from '../strings';

export const numberHints = defineStrings<HintWording<NumberHint>>(
  {
    negativeBase: 'For an odd root of a negative number, use XROOT.',
    angleTooLarge: 'An angle in radians can be at most 1E500.',
    needsUnitInterval: 'Use a number from -1 to 1.',
    wholeNumberTooLarge: 'It works with whole numbers below 1E32.',
    needsNonZero: 'Use a whole number other than 0.',
    needsPositiveVariance: 'The variance must be above 0.',
    needsDegreesOfFreedom: 'Degrees of freedom must be 1 or more, and below 1E32.',
    needsMoreValues: ({ least }) => (least === 1 ? 'The list is empty.' : `It needs at least ${least} values.`),
    valuesAllEqual: 'All the values in one list are the same.',
    lineIsLevel: 'The fitted line is level.',
  },
  {
    negativeBase: 'Para una raíz impar de un número negativo, usa XROOT.',
    angleTooLarge: 'Un ángulo en radianes puede llegar hasta 1E500.',
    needsUnitInterval: 'Usa un número de -1 a 1.',
    wholeNumberTooLarge: 'Trabaja con enteros menores que 1E32.',
    needsNonZero: 'Usa un entero distinto de 0.',
    needsPositiveVariance: 'La varianza debe ser mayor que 0.',
    needsDegreesOfFreedom: 'Los grados de libertad deben ser 1 o más, y menos de 1E32.',
    needsMoreValues: ({ least }) => (least === 1 ? 'La lista está vacía.' : `Hacen falta al menos ${least} valores.`),
    valuesAllEqual: 'Todos los valores de una lista son iguales.',
    lineIsLevel: 'La recta ajustada es horizontal.',
  },
);
