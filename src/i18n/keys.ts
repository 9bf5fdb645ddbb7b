import type { MenuId } from '../engine/commands/table';
import { keyFor } from '../engine/keys/keys';
import type { Locale } from '../engine/settings';
import { findNamedUnit } from '../engine/units/catalog';
import { findConstant } from '../engine/units/constants';
import { dimensionNames } from './dimensions';
import { defineStrings } from './strings';

const signNames = defineStrings(
  {
    '.': 'point',
    '±': 'change sign',
    '+': 'plus',
    '−': 'minus',
    '×': 'times',
    '÷': 'divide',
    '√': 'square root',
    'x²': 'square',
    yˣ: 'power',
    '⌫': 'backspace',
    'a/b': 'fraction',
    "' '": 'quotes',
    '« »': 'program brackets',
    '{ }': 'list braces',
    '( )': 'parentheses',
    SPC: 'space',
    _: 'unit mark',
    undo: 'Undo',
    ENTER: 'Enter',
    SWAP: 'Swap',
    DROP: 'Drop',
    MEM: 'Memory',
    HIST: 'History',
    menus: 'Choose a menu',
    next: 'Next page of the menu',
    previous: 'Previous page of the menu',
    angle: 'Angle mode',
    cancel: 'Cancel',
    '+1/16': 'add 1/16',
  },
  {
    '.': 'punto',
    '±': 'cambiar el signo',
    '+': 'más',
    '−': 'menos',
    '×': 'por',
    '÷': 'entre',
    '√': 'raíz cuadrada',
    'x²': 'al cuadrado',
    yˣ: 'potencia',
    '⌫': 'borrar',
    'a/b': 'fracción',
    "' '": 'comillas',
    '« »': 'marcas de programa',
    '{ }': 'llaves de lista',
    '( )': 'paréntesis',
    SPC: 'espacio',
    _: 'marca de unidad',
    undo: 'Deshacer',
    ENTER: 'Enter',
    SWAP: 'Intercambiar',
    DROP: 'Quitar',
    MEM: 'Memoria',
    HIST: 'Historial',
    menus: 'Elegir un menú',
    next: 'Siguiente página del menú',
    previous: 'Página anterior del menú',
    angle: 'Modo de ángulo',
    cancel: 'Cancelar',
    '+1/16': 'sumar 1/16',
  },
);

const menuNames = defineStrings<Record<MenuId | 'VAR' | 'CONST', string>>(
  {
    BUILD: 'Building',
    VAR: 'My variables',
    CONST: 'Constants',
    STACK: 'Stack',
    MATH: 'Arithmetic',
    TRIG: 'Trigonometry',
    LOG: 'Logarithms',
    ROUND: 'Rounding',
    INT: 'Whole numbers',
    PROB: 'Probability',
    STAT: 'Statistics',
    LIST: 'Lists',
    TEXT: 'Text',
    TEST: 'Tests and flags',
    PRG: 'Programming',
    STORE: 'Storing',
    MEM: 'Memory slots',
    UNIT: 'Unit tools',
    MODE: 'Modes',
    ALG: 'Algebra',
    PLOT: 'Plots',
  },
  {
    BUILD: 'Obra',
    VAR: 'Mis variables',
    CONST: 'Constantes',
    STACK: 'Pila',
    MATH: 'Aritmética',
    TRIG: 'Trigonometría',
    LOG: 'Logaritmos',
    ROUND: 'Redondeo',
    INT: 'Enteros',
    PROB: 'Probabilidad',
    STAT: 'Estadística',
    LIST: 'Listas',
    TEXT: 'Texto',
    TEST: 'Comparaciones',
    PRG: 'Programación',
    STORE: 'Guardar',
    MEM: 'Memorias',
    UNIT: 'Unidades',
    MODE: 'Modos',
    ALG: 'Álgebra',
    PLOT: 'Gráficas',
  },
);

const lookUp = (names: Readonly<Record<string, string>>, id: string): string | undefined => names[id];

/** What a menu holds, in a word or two. */
export const menuName = (id: string, locale: Locale): string =>
  lookUp(menuNames[locale], id) ?? lookUp(dimensionNames[locale], id) ?? id;

/** A menu of commands goes by its code, and a menu of units by its dimension. */
export const menuLabel = (id: string, locale: Locale): string => lookUp(dimensionNames[locale], id) ?? id;

/** A key as a screen reader says it. */
export function keyName(id: string, locale: Locale): string {
  const { action, label } = keyFor(id);
  if (action.type === 'unit' || action.type === 'row') return findNamedUnit(action.unit)?.words[locale][1] ?? label;
  if (action.type === 'constant') return findConstant(action.name)?.title[locale] ?? label;
  return lookUp(signNames[locale], id) ?? label;
}
