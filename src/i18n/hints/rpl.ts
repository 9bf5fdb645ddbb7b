import type { NeededKind, RplHint } from '../../engine/rpl/hints';
import { defineStrings, type HintWording } from '../strings';

const kinds = defineStrings<Record<NeededKind, string>>(
  {
    quantity: 'a number, with or without a unit',
    real: 'a plain number',
    whole: 'a whole number',
    unit: 'a number with a unit',
    string: 'a string',
    list: 'a list',
    sequence: 'a list or a string',
    program: 'a program',
    algebraic: 'a number or an algebraic',
    name: "a name in quotes, such as 'A'",
    composite: 'a list, a string or a number with a unit',
  },
  {
    quantity: 'un número, con o sin unidad',
    real: 'un número sin unidad',
    whole: 'un número entero',
    unit: 'un número con unidad',
    string: 'una cadena de texto',
    list: 'una lista',
    sequence: 'una lista o una cadena de texto',
    program: 'un programa',
    algebraic: 'un número o una expresión',
    name: "un nombre entre comillas, como 'A'",
    composite: 'una lista, una cadena de texto o un número con unidad',
  },
);

const LONGEST_QUOTE = 24;

const quoted = (word: string): string =>
  word.length > LONGEST_QUOTE ? `“${word.slice(0, LONGEST_QUOTE)}…”` : `“${word}”`;

export const rplHints = defineStrings<HintWording<RplHint>>(
  {
    neverClosed: ({ opener, closer }) =>
      opener === closer ? 'This quote is never closed.' : `This ${opener} is missing its ${closer}.`,
    outOfPlace: ({ word }) => `${quoted(word)} is out of place.`,
    notAWord: ({ word }) => `${quoted(word)} is no number, name or command. Put spaces between words.`,
    commaInNumber: 'Write decimals with a point, and put spaces between numbers.',
    nameRule: 'A name is a letter, then letters or digits, 31 at most.',
    reservedName: ({ name }) => `${name} is a command. Choose another name.`,
    localsForm: "Write → x y « … » or → x y '…'.",
    counterForm: 'Name the counter: FOR i … NEXT.',
    sumForm: 'Write it as Σ(k=1,10,k^2).',
    operatorMissing: 'An operator is missing. Write 2*x for 2x.',
    operandMissing: 'A number or name is missing.',
    notInAlgebraic: ({ name }) => `${name} is a command that can’t go inside ' '.`,
    callTakes: ({ name, count }) => `${name} takes ${count} ${count === 1 ? 'argument' : 'arguments'} in parentheses.`,
    unitOrName: ({ name }) => `${name} is a unit and a variable. Write 1_(m/${name}) or (1_m)/${name}.`,
    oneObject: 'Write exactly one object. A program goes inside « ».',
    needsLevels: ({ count }) => `It needs ${count} ${count === 1 ? 'value' : 'values'} on the stack.`,
    needsKind: ({ kind }) => `It needs ${kinds.en[kind]}.`,
    needsAtLeast: ({ least }) => `It needs a whole number from ${least} up.`,
    needsBetween: ({ least, most }) => `It needs a whole number from ${least} to ${most}.`,
    needsLikeKinds: 'They must be all numbers, all strings or all lists.',
    needsEqualLists: 'The lists must be the same length.',
    needsContents: 'It can’t be empty.',
    needsListCount: 'Put the number of lists before the program.',
    nameHasNoValue: ({ name }) => `Nothing is stored in ${name}.`,
    notAFunction: ({ name }) => `${name} holds no list or → program. To multiply, write ${name}*(…).`,
    onlyLocal: ({ name }) => `${name} can hold a value only inside its own → or FOR.`,
    oneResult: 'The program must leave exactly one result.',
    equationAsTest: 'Use == to compare. A single = makes an equation.',
    outsideDosubs: 'It works only inside DOSUBS.',
  },
  {
    neverClosed: ({ opener, closer }) =>
      opener === closer ? 'Falta cerrar estas comillas.' : `A este ${opener} le falta su ${closer}.`,
    outOfPlace: ({ word }) => `${quoted(word)} está fuera de lugar.`,
    notAWord: ({ word }) => `${quoted(word)} no es un número, nombre ni comando. Separa las palabras con espacios.`,
    commaInNumber: 'Escribe los decimales con punto y separa los números con espacios.',
    nameRule: 'Un nombre es una letra seguida de letras o cifras, 31 como máximo.',
    reservedName: ({ name }) => `${name} es un comando. Elige otro nombre.`,
    localsForm: "Escribe → x y « … » o → x y '…'.",
    counterForm: 'Dale nombre al contador: FOR i … NEXT.',
    sumForm: 'Escríbela como Σ(k=1,10,k^2).',
    operatorMissing: 'Falta un operador. Escribe 2*x en vez de 2x.',
    operandMissing: 'Falta un número o un nombre.',
    notInAlgebraic: ({ name }) => `${name} es un comando que no puede ir entre ' '.`,
    callTakes: ({ name, count }) =>
      `${name} lleva ${count} ${count === 1 ? 'argumento' : 'argumentos'} entre paréntesis.`,
    unitOrName: ({ name }) => `${name} es una unidad y una variable. Escribe 1_(m/${name}) o (1_m)/${name}.`,
    oneObject: 'Escribe un solo objeto. Un programa va entre « ».',
    needsLevels: ({ count }) => `Necesita ${count} ${count === 1 ? 'valor' : 'valores'} en la pila.`,
    needsKind: ({ kind }) => `Necesita ${kinds.es[kind]}.`,
    needsAtLeast: ({ least }) => `Necesita un número entero de ${least} en adelante.`,
    needsBetween: ({ least, most }) => `Necesita un número entero de ${least} a ${most}.`,
    needsLikeKinds: 'Deben ser solo números, solo cadenas o solo listas.',
    needsEqualLists: 'Las listas deben tener el mismo tamaño.',
    needsContents: 'No puede estar vacía.',
    needsListCount: 'Pon el número de listas antes del programa.',
    nameHasNoValue: ({ name }) => `No hay nada guardado en ${name}.`,
    notAFunction: ({ name }) =>
      `${name} no guarda una lista ni un programa con →. Para multiplicar, escribe ${name}*(…).`,
    onlyLocal: ({ name }) => `${name} solo puede guardar un valor dentro de su propio → o FOR.`,
    oneResult: 'El programa debe dejar exactamente un resultado.',
    equationAsTest: 'Usa == para comparar. Un solo = forma una ecuación.',
    outsideDosubs: 'Solo funciona dentro de DOSUBS.',
  },
);
