import type { AngleMode } from '../../engine/settings';
import { LEVELS_IN_A_STEP } from '../../engine/turn';
import { defineStrings } from '../strings';

/** A step notes only its top levels, so a full list may be the end of a longer one. */
function listed(items: readonly string[], and: string, endingWith: string): string {
  const text = items.length < 2 ? items.join() : `${items.slice(0, -1).join(', ')} ${and} ${items.at(-1)}`;
  return items.length < LEVELS_IN_A_STEP ? text : `${endingWith} ${text}`;
}

/** Sentences for any step. They have no full stop, since a result or a reason may follow. */
export const stepSentences = defineStrings(
  {
    list: (items: readonly string[]): string => listed(items, 'and', 'values ending with'),
    put: (value: string): string => `Put ${value} on the stack`,
    read: (text: string, value: string): string => `Read “${text}” as ${value} and put it on the stack`,
    workedOut: (text: string): string => `Worked out ${text}`,
    ran: (name: string, inputs: string): string => (inputs ? `Ran ${name} on ${inputs}` : `Ran ${name}`),
    gave: (name: string, values: string): string => `${name} gave ${values}`,
    laidOut: (name: string, inputs: string): string => `Worked out ${name} from ${inputs}`,
    constant: (title: string): string => `Put the constant “${title}” on the stack`,
    converted: (value: string, unit: string): string => `Converted ${value} to ${unit}`,
    gaveUnit: (value: string, unit: string): string => `Gave ${value} the unit ${unit}`,
    recalled: (value: string): string => `Brought ${value} back to the stack`,
    edited: (level: number, from: string, to: string): string => `Changed level ${level} from ${from} to ${to}`,
    firstUnit: (unit: string, inWords: boolean): string =>
      inWords ? `in ${unit} because they came first` : `with the unit ${unit} because it came first`,
    tried: (name: string, inputs: string): string => (inputs ? `Tried ${name} on ${inputs}` : `Tried ${name}`),
    quoted: (text: string): string => `“${text}”`,
    message: (text: string): string => `Message: ${text}`,
    nothingChanged: 'Nothing was changed.',
  },
  {
    list: (items) => listed(items, /^h?i/i.test(items.at(-1) ?? '') ? 'e' : 'y', 'valores que terminan con'),
    put: (value) => `Pusiste ${value} en la pila`,
    read: (text, value) => `Entró “${text}”, que quedó en la pila como ${value}`,
    workedOut: (text) => `Calculaste ${text}`,
    ran: (name, inputs) => (inputs ? `Ejecutaste ${name} con ${inputs}` : `Ejecutaste ${name}`),
    gave: (name, values) => `${name} dio ${values}`,
    laidOut: (name, inputs) => `Calculaste ${name} con ${inputs}`,
    constant: (title) => `Pusiste en la pila la constante “${title}”`,
    converted: (value, unit) => `Convertiste ${value} a ${unit}`,
    gaveUnit: (value, unit) => `Le diste a ${value} la unidad ${unit}`,
    recalled: (value) => `Trajiste ${value} de vuelta a la pila`,
    edited: (level, from, to) => `Cambiaste el nivel ${level} de ${from} a ${to}`,
    firstUnit: (unit) => `en ${unit} porque esa unidad entró primero`,
    tried: (name, inputs) => (inputs ? `Intentaste ${name} con ${inputs}` : `Intentaste ${name}`),
    quoted: (text) => `“${text}”`,
    message: (text) => `Mensaje: ${text}`,
    nothingChanged: 'No cambió nada.',
  },
);

/** The texts of a command's arguments, deepest first. */
type Sentence = (took: readonly string[], angle: AngleMode) => string;

const ANGLES = defineStrings({ deg: 'degrees', rad: 'radians' }, { deg: 'grados', rad: 'radianes' });

const en = {
  '+': ([x, y]) => `Added ${y} to ${x}`,
  '-': ([x, y]) => `Subtracted ${y} from ${x}`,
  '*': ([x, y]) => `Multiplied ${x} by ${y}`,
  '/': ([x, y]) => `Divided ${x} by ${y}`,
  '^': ([x, y]) => `Raised ${x} to the power ${y}`,
  '√': ([x]) => `Took the square root of ${x}`,
  '%': ([x, percent]) => `Took ${percent}% of ${x}`,
  SQ: ([x]) => `Squared ${x}`,
  NEG: ([x]) => `Changed the sign of ${x}`,
  INV: ([x]) => `Divided 1 by ${x}`,
  SIN: ([x]) => `Took the sine of ${x}`,
  COS: ([x]) => `Took the cosine of ${x}`,
  TAN: ([x]) => `Took the tangent of ${x}`,
  ASIN: ([x], angle) => `Found the angle whose sine is ${x}, in ${ANGLES.en[angle]}`,
  ACOS: ([x], angle) => `Found the angle whose cosine is ${x}, in ${ANGLES.en[angle]}`,
  ATAN: ([x], angle) => `Found the angle whose tangent is ${x}, in ${ANGLES.en[angle]}`,
  DUP: ([x]) => `Copied ${x}, so it is on levels 1 and 2`,
  DROP: ([x]) => `Dropped ${x} from the stack`,
  SWAP: ([x, y]) => `Swapped the top two levels: ${x} is now on level 1, and ${y} on level 2`,
  CLEAR: () => 'Emptied the stack',
  STO: ([x, name]) => `Stored ${x} under the name ${name}`,
  RCL: ([name]) => `Recalled ${name}`,
  PURGE: ([names]) => `Deleted what was stored under ${names}`,
  MSTO: ([x, slot]) => `Stored ${x} in memory slot ${slot}`,
  MRCL: ([slot]) => `Recalled memory slot ${slot}`,
  MCLR: ([slot]) => `Cleared memory slot ${slot}`,
  'M+': ([x, slot]) => `Added ${x} to memory slot ${slot}`,
  'M-': ([x, slot]) => `Subtracted ${x} from memory slot ${slot}`,
  EXPAND: ([f]) => `Multiplied out ${f}`,
  FACTOR: ([f]) => `Factored ${f}`,
  SIMPLIFY: ([f]) => `Simplified ${f}`,
  DERIV: ([f, x]) => `Differentiated ${f} with respect to ${x}`,
  SOLVE: ([f, x]) => `Solved ${f} for ${x}`,
} satisfies Record<string, Sentence>;

/** The everyday commands. Any other is told by its name and its help. */
export const commandSentences = defineStrings<Record<keyof typeof en, Sentence>>(en, {
  '+': ([x, y]) => `Sumaste ${y} a ${x}`,
  '-': ([x, y]) => `Restaste ${y} de ${x}`,
  '*': ([x, y]) => `Multiplicaste ${x} por ${y}`,
  '/': ([x, y]) => `Dividiste ${x} entre ${y}`,
  '^': ([x, y]) => `Elevaste ${x} a la potencia ${y}`,
  '√': ([x]) => `Sacaste la raíz cuadrada de ${x}`,
  '%': ([x, percent]) => `Sacaste el ${percent} % de ${x}`,
  SQ: ([x]) => `Elevaste ${x} al cuadrado`,
  NEG: ([x]) => `Cambiaste el signo de ${x}`,
  INV: ([x]) => `Dividiste 1 entre ${x}`,
  SIN: ([x]) => `Sacaste el seno de ${x}`,
  COS: ([x]) => `Sacaste el coseno de ${x}`,
  TAN: ([x]) => `Sacaste la tangente de ${x}`,
  ASIN: ([x], angle) => `Hallaste el ángulo cuyo seno es ${x}, en ${ANGLES.es[angle]}`,
  ACOS: ([x], angle) => `Hallaste el ángulo cuyo coseno es ${x}, en ${ANGLES.es[angle]}`,
  ATAN: ([x], angle) => `Hallaste el ángulo cuya tangente es ${x}, en ${ANGLES.es[angle]}`,
  DUP: ([x]) => `Copiaste ${x}, que queda en los niveles 1 y 2`,
  DROP: ([x]) => `Quitaste ${x} de la pila`,
  SWAP: ([x, y]) => `Intercambiaste los dos primeros niveles: ${x} queda en el nivel 1 y ${y} en el 2`,
  CLEAR: () => 'Vaciaste la pila',
  STO: ([x, name]) => `Guardaste ${x} con el nombre ${name}`,
  RCL: ([name]) => `Recuperaste ${name}`,
  PURGE: ([names]) => `Borraste lo guardado como ${names}`,
  MSTO: ([x, slot]) => `Guardaste ${x} en la memoria ${slot}`,
  MRCL: ([slot]) => `Recuperaste la memoria ${slot}`,
  MCLR: ([slot]) => `Vaciaste la memoria ${slot}`,
  'M+': ([x, slot]) => `Sumaste ${x} a la memoria ${slot}`,
  'M-': ([x, slot]) => `Restaste ${x} de la memoria ${slot}`,
  EXPAND: ([f]) => `Desarrollaste ${f}`,
  FACTOR: ([f]) => `Factorizaste ${f}`,
  SIMPLIFY: ([f]) => `Simplificaste ${f}`,
  DERIV: ([f, x]) => `Derivaste ${f} respecto de ${x}`,
  SOLVE: ([f, x]) => `Despejaste ${x} en ${f}`,
});
