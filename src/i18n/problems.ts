import type { ErrorKind, Hint, Problem } from '../engine/errors';
import type { Locale } from '../engine/settings';
import { algebraHints } from './hints/algebra';
import { buildHints } from './hints/build';
import { coreHints } from './hints/core';
import { keyHints } from './hints/key';
import { numberHints } from './hints/number';
import { plotHints } from './hints/plot';
import { requestHints } from './hints/request';
import { rplHints } from './hints/rpl';
import { solveHints } from './hints/solve';
import { unitHints } from './hints/unit';
import { defineStrings, type HintWording } from './strings';

const headlines = defineStrings<Record<ErrorKind, string>>(
  {
    tooFewArguments: 'Too few arguments',
    badArgumentType: 'Bad argument type',
    badArgumentValue: 'Bad argument value',
    invalidDimension: 'Invalid dimension',
    divisionByZero: 'Division by zero',
    undefinedResult: 'Undefined result',
    notReal: 'Result is not real',
    overflow: 'Overflow',
    underflow: 'Underflow',
    incompatibleUnits: 'Incompatible units',
    noWholeUnit: 'Result has no whole unit',
    unknownUnit: 'Unknown unit',
    undefinedName: 'Undefined name',
    emptySlot: 'Empty slot',
    invalidSyntax: 'Invalid syntax',
    noResult: 'No result found',
    cancelled: 'Cancelled',
    unreadable: 'Can’t read that',
    ambiguous: 'Which do you mean?',
    tooLarge: 'Too large',
    raised: 'The program stopped',
  },
  {
    tooFewArguments: 'Faltan argumentos',
    badArgumentType: 'Tipo de argumento incorrecto',
    badArgumentValue: 'Valor de argumento incorrecto',
    invalidDimension: 'Tamaño no válido',
    divisionByZero: 'División entre cero',
    undefinedResult: 'Resultado indefinido',
    notReal: 'El resultado no es real',
    overflow: 'Número demasiado grande',
    underflow: 'Número demasiado pequeño',
    incompatibleUnits: 'Unidades incompatibles',
    noWholeUnit: 'El resultado no tiene una unidad entera',
    unknownUnit: 'Unidad desconocida',
    undefinedName: 'Nombre sin valor',
    emptySlot: 'Memoria vacía',
    invalidSyntax: 'Sintaxis no válida',
    noResult: 'No se halló un resultado',
    cancelled: 'Cancelado',
    unreadable: 'No se entiende',
    ambiguous: '¿Cuál quieres decir?',
    tooLarge: 'Demasiado grande',
    raised: 'El programa se detuvo',
  },
);

const hintsIn = (locale: Locale): HintWording<Hint> => ({
  ...coreHints[locale],
  ...numberHints[locale],
  ...unitHints[locale],
  ...buildHints[locale],
  ...requestHints[locale],
  ...rplHints[locale],
  ...algebraHints[locale],
  ...solveHints[locale],
  ...plotHints[locale],
  ...keyHints[locale],
});

const hints = defineStrings(hintsIn('en'), hintsIn('es'));

function describeHint(hint: Hint, locale: Locale): string | undefined {
  const wording = hints[locale][hint.code] as string | ((hint: Hint) => string) | undefined;
  return typeof wording === 'function' ? wording(hint) : wording;
}

/** A stored help line may hold a kind or a hint that this version no longer has. */
export function describeProblem({ kind, hint, command }: Problem, locale: Locale): string {
  const advice = hint && describeHint(hint, locale);
  if (kind === 'raised' && advice) return advice;
  const headline = (command ? `${command}: ` : '') + (headlines[locale][kind] ?? headlines[locale].noResult);
  if (!advice) return headline;
  return `${headline}${headline.endsWith('?') ? '' : '.'} ${advice}`;
}
