import type { UnitHint } from '../../engine/units/hints';
import { defineStrings, type HintWording } from '../strings';

export const unitHints = defineStrings<HintWording<UnitHint>>(
  {
    noSuchUnit: ({ written, nearest }) => (nearest ? `Did you mean “${nearest}”?` : `There is no “${written}”.`),
    unlikeUnits: ({ first, second }) =>
      first && second
        ? `“${first}” and “${second}” measure different things.`
        : `One value has the unit “${first || second}” and the other has no unit.`,
    noSuchConstant: ({ written }) => `No constant is called “${written}”.`,
    unitHasNoRoot: ({ unit }) => `That would leave a fractional power of “${unit}”.`,
    readingInProduct: ({ unit }) => `${unit} is a reading. Use UBASE for kelvins, or Δ${unit} for a difference.`,
    readingPlusReading: ({ unit }) => `Two readings can’t be added. Give the change in Δ${unit}.`,
    unitSyntax: 'Write a unit with *, / and whole powers, like kg*m/s^2.',
    massAndForce: 'One is built on a mass (lb, kg) and the other on a force (lbf, N).',
    angleAndPlainNumber: 'Give both angles a unit: ° or rad.',
    turnsOrRadians: 'It could count turns or radians. Multiply or divide by 1 rev or 1 rad first.',
    readingAndDifference: 'One is a temperature reading and the other a difference.',
    belowAbsoluteZero: 'That is below absolute zero.',
    needsTemperature: 'It needs a temperature.',
    needsReading: 'It needs a temperature reading, such as 20 °C.',
    needsAngle: 'It needs an angle or a plain number.',
    exponentHasUnit: 'An exponent must be a plain number.',
  },
  {
    noSuchUnit: ({ written, nearest }) => (nearest ? `¿Quisiste decir «${nearest}»?` : `No existe «${written}».`),
    unlikeUnits: ({ first, second }) =>
      first && second
        ? `«${first}» y «${second}» miden cosas distintas.`
        : `Un valor tiene la unidad «${first || second}» y el otro no tiene ninguna.`,
    noSuchConstant: ({ written }) => `Ninguna constante se llama «${written}».`,
    unitHasNoRoot: ({ unit }) => `Quedaría una potencia fraccionaria de «${unit}».`,
    readingInProduct: ({ unit }) => `${unit} es una lectura. Usa UBASE para kelvins, o Δ${unit} para una diferencia.`,
    readingPlusReading: ({ unit }) => `Dos lecturas no se suman. Da el cambio en Δ${unit}.`,
    unitSyntax: 'Escribe la unidad con *, / y potencias enteras, como kg*m/s^2.',
    massAndForce: 'Una se basa en una masa (lb, kg) y la otra en una fuerza (lbf, N).',
    angleAndPlainNumber: 'Pon unidad a los dos ángulos: ° o rad.',
    turnsOrRadians: 'Podría contar vueltas o radianes. Multiplica o divide antes por 1 rev o 1 rad.',
    readingAndDifference: 'Una es una lectura de temperatura y la otra una diferencia.',
    belowAbsoluteZero: 'Eso está por debajo del cero absoluto.',
    needsTemperature: 'Necesita una temperatura.',
    needsReading: 'Necesita una lectura de temperatura, como 20 °C.',
    needsAngle: 'Necesita un ángulo o un número sin unidad.',
    exponentHasUnit: 'El exponente debe ser un número sin unidad.',
  },
);
