import type { PlotHint } from '../../engine/plot/hints';
import { defineStrings, type HintWording } from '../strings';

export const plotHints = defineStrings<HintWording<PlotHint>>(
  {
    notPlottable: 'Plot an algebraic, a program or a list of them.',
    tooManyCurves: ({ most }) => `Plot at most ${most} functions at a time.`,
    nothingInEq: 'Store a function with STEQ first.',
    rangeOutOfOrder: 'A range must start below where it ends.',
    rangeNotDrawable: 'That range is too narrow or too wide to draw.',
    rangeNeedsNumbers: 'Each end must be a plain number, such as -5 or 2*π.',
    rangeIncomplete: 'Fill in both ends of the range.',
  },
  {
    notPlottable: 'Grafica una expresión, un programa o una lista de ellos.',
    tooManyCurves: ({ most }) => `Grafica hasta ${most} funciones a la vez.`,
    nothingInEq: 'Primero guarda una función con STEQ.',
    rangeOutOfOrder: 'El inicio del rango debe ser menor que el final.',
    rangeNotDrawable: 'Ese rango es demasiado estrecho o demasiado amplio para dibujarlo.',
    rangeNeedsNumbers: 'Cada extremo debe ser un número sin unidad, como -5 o 2*π.',
    rangeIncomplete: 'Escribe los dos extremos del rango.',
  },
);
