import type { AlgebraHint } from '../../engine/cas/hints';
import { defineStrings, type HintWording } from '../strings';

export const algebraHints = defineStrings<HintWording<AlgebraHint>>(
  {
    notAlgebra: ({ name }) => `Algebra can’t work with ${name} here.`,
    readingInAlgebra: 'Algebra can’t rearrange a °C or °F reading. Use a name, or K.',
    noDerivative: ({ name }) => `There is no formula here for the derivative of ${name}.`,
    noSeriesOf: ({ name }) => `There is no series here for ${name}.`,
    noTaylorSeries: 'The function is not smooth at 0. SUBST can move it to another point.',
    needsAssignment: 'Give an equation with a name on its left, such as x=y+1.',
    needsNamesAndValues: 'Give each name once, followed by its value: { x 3 y 4 }.',
    alreadyAnEquation: 'One side is already an equation.',
  },
  {
    notAlgebra: ({ name }) => `El álgebra no admite ${name} aquí.`,
    readingInAlgebra: 'El álgebra no puede reordenar una lectura en °C o °F. Usa un nombre, o K.',
    noDerivative: ({ name }) => `Aquí no hay fórmula para la derivada de ${name}.`,
    noSeriesOf: ({ name }) => `Aquí no hay serie para ${name}.`,
    noTaylorSeries: 'La función no es suave en 0. Con SUBST puedes llevarla a otro punto.',
    needsAssignment: 'Escribe una ecuación con un nombre a la izquierda, como x=y+1.',
    needsNamesAndValues: 'Escribe cada nombre una vez, seguido de su valor: { x 3 y 4 }.',
    alreadyAnEquation: 'Uno de los lados ya es una ecuación.',
  },
);
