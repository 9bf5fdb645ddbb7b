import type { SolveHint } from '../../engine/cas/solve/hints';
import { defineStrings, type HintWording } from '../strings';

export const solveHints = defineStrings<HintWording<SolveHint>>(
  {
    trueEverywhere: 'It is an identity: true for every value at which it is defined.',
    trueOnInterval: 'It is true on a whole interval, so its solutions can’t be listed.',
    endlessRoots: 'It has endless roots with no period. ROOT finds one near a guess.',
    rootsUncertain: 'It is not certain that every root would be found. ROOT finds one near a guess.',
    cannotIsolate: ({ name }) => `“${name}” can’t be isolated. Give any other names values and use ROOT.`,
    cannotSolveThrough: ({ name }) => `SOLVE can’t undo ${name}. ROOT finds one root near a guess.`,
    unknownAbsent: ({ name }) => `The equation has no “${name}” in it.`,
    guessShape: 'Give one guess, or { low high }.',
    noRootFound: 'No root turned up there. Try another guess, or { low high }.',
    integralUncertain: 'The integral does not settle to 20 digits. It may diverge; or split it where f breaks.',
  },
  {
    trueEverywhere: 'Es una identidad: se cumple para todo valor en el que está definida.',
    trueOnInterval: 'Se cumple en todo un intervalo, así que no se pueden listar sus soluciones.',
    endlessRoots: 'Tiene infinitas raíces sin periodo. ROOT halla una cerca de una estimación.',
    rootsUncertain: 'No hay certeza de hallar todas las raíces. ROOT halla una cerca de una estimación.',
    cannotIsolate: ({ name }) => `No se puede despejar «${name}». Da valores a los demás nombres y usa ROOT.`,
    cannotSolveThrough: ({ name }) => `SOLVE no puede invertir ${name}. ROOT halla una raíz cerca de una estimación.`,
    unknownAbsent: ({ name }) => `En la ecuación no aparece «${name}».`,
    guessShape: 'Da una estimación o { mín máx }.',
    noRootFound: 'Ahí no apareció ninguna raíz. Prueba otra estimación o { mín máx }.',
    integralUncertain: 'La integral no llega a 20 cifras seguras. Puede divergir; si no, divídela donde f se corta.',
  },
);
