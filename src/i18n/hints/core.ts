import type { CoreHint } from '../../engine/errors';
import { LIMITS, type Limit } from '../../engine/limits';
import { defineStrings, type HintWording } from '../strings';

const counted = defineStrings<Record<Limit, string>>(
  {
    requestLength: 'characters in a request',
    textLength: 'characters in a line, module or object',
    nesting: 'brackets inside one another',
    callDepth: 'program calls inside one another',
    levelsAdded: 'stack levels added by one line',
    degree: 'for the degree of a polynomial',
    exactDigits: 'digits in an exact number',
    marks: 'marks in a list',
  },
  {
    requestLength: 'caracteres por petición',
    textLength: 'caracteres por línea, módulo u objeto',
    nesting: 'paréntesis o llaves anidados',
    callDepth: 'llamadas anidadas a programas',
    levelsAdded: 'niveles de pila añadidos por una línea',
    degree: 'para el grado de un polinomio',
    exactDigits: 'cifras en un número exacto',
    marks: 'marcas por lista',
  },
);

const grouped = (limit: Limit, separator: string): string => String(LIMITS[limit]).replace(/\B(?=\d{3}$)/, separator);

export const coreHints = defineStrings<HintWording<CoreHint>>(
  {
    pastLimit: ({ limit }) => `The limit is ${grouped(limit, ',')} ${counted.en[limit]}.`,
    ownMessage: ({ text }) => text,
  },
  {
    pastLimit: ({ limit }) => `El límite es ${grouped(limit, '\u00a0')} ${counted.es[limit]}.`,
    ownMessage: ({ text }) => text,
  },
);
