import type { ErrorKind } from '../../engine/errors';
import { namesIn } from '../../engine/expr';
import { ACCELERATION, AREA, LENGTH, MASS, sameDims, type Dims } from '../../engine/units/dims';
import { defineStrings } from '../strings';
import type { Mentioned, Told } from './told';

export const lessons = defineStrings(
  {
    area: 'A length times a length is an area.',
    volume: 'An area times a length is a volume.',
    force: 'A mass times an acceleration is a force. With gravity, that force is the weight.',
    side: 'The square root of an area is a length: the side of a square of that size.',
    ratio: 'The units cancel, which leaves how many times the second goes into the first.',
    difference: 'One temperature reading less another is a difference, marked Δ.',
    joined: 'With a list or a text, + joins. ADD adds lists item by item.',
    deg: 'A plain number is read in the angle mode, which was degrees.',
    rad: 'A plain number is read in the angle mode, which was radians.',
    duplicate: 'ENTER does this when nothing is typed.',
    undo: 'Undo brings it all back.',
    variable: 'It has a key in the VAR menu.',
    noSolution: 'An empty list means that there is no real solution.',
    periodic: 'n1 stands for any whole number: these solutions repeat.',
    valuesFirst: 'The values go in first, and then the operation: 2 ENTER 3 +.',
    likeWithLike: 'Only amounts of one kind can be added, compared or converted, such as a length with a length.',
    wholeUnits: 'An area has a square root, which is a length. A length has none.',
  },
  {
    area: 'Una longitud por otra da un área.',
    volume: 'Un área por una longitud da un volumen.',
    force: 'Una masa por una aceleración da una fuerza. Con la gravedad, esa fuerza es el peso.',
    side: 'La raíz cuadrada de un área es una longitud: el lado de un cuadrado de ese tamaño.',
    ratio: 'Las unidades se cancelan, y queda cuántas veces cabe el segundo valor en el primero.',
    difference: 'Una lectura de temperatura menos otra da una diferencia, marcada con Δ.',
    joined: 'Con una lista o un texto, + une. ADD suma listas elemento por elemento.',
    deg: 'Un número sin unidad se lee según el modo de ángulo, que estaba en grados.',
    rad: 'Un número sin unidad se lee según el modo de ángulo, que estaba en radianes.',
    duplicate: 'ENTER hace esto cuando no hay nada escrito.',
    undo: 'Deshacer lo recupera todo.',
    variable: 'Tiene su tecla en el menú VAR.',
    noSolution: 'Una lista vacía indica que no hay solución real.',
    periodic: 'n1 representa cualquier número entero: estas soluciones se repiten.',
    valuesFirst: 'Primero van los valores y después la operación: 2 ENTER 3 +.',
    likeWithLike: 'Solo se suman, comparan o convierten cantidades del mismo tipo, como una longitud con otra.',
    wholeUnits: 'Un área tiene raíz cuadrada, que es una longitud. Una longitud no la tiene.',
  },
);

type Lesson = keyof typeof lessons.en;

const ERROR_LESSONS: Partial<Record<ErrorKind, Lesson>> = {
  tooFewArguments: 'valuesFirst',
  incompatibleUnits: 'likeWithLike',
  noWholeUnit: 'wholeUnits',
};

const measures = (value: Mentioned, dims: Dims): boolean => value.kind === 'unit' && sameDims(value.unit.dims, dims);

function productLesson(factors: readonly Mentioned[]): Lesson | undefined {
  const has = (dims: Dims): boolean => factors.some((factor) => measures(factor, dims));
  if (factors.every((factor) => measures(factor, LENGTH))) return 'area';
  if (has(AREA) && has(LENGTH)) return 'volume';
  return has(MASS) && has(ACCELERATION) ? 'force' : undefined;
}

function solutionsLesson(solutions: Mentioned): Lesson | undefined {
  if (solutions.kind !== 'list') return undefined;
  if (solutions.items.length === 0) return 'noSolution';
  const repeats = solutions.items.some((item) => item.kind === 'algebraic' && namesIn(item.expr).has('n1'));
  return repeats ? 'periodic' : undefined;
}

/** The rule that explains a step's result, where a newcomer might wonder at it. */
export function lessonOf({ action, took, gave: [result], problem, angle }: Told): Lesson | undefined {
  if (problem) return ERROR_LESSONS[problem.kind];
  switch (action.type === 'command' && action.name) {
    case '*':
    case 'SQ':
      return productLesson(took);
    case '√':
      return measures(result, LENGTH) ? 'side' : undefined;
    case '/':
      return result.kind === 'real' && took.every(({ kind }) => kind === 'unit') ? 'ratio' : undefined;
    case '-':
      return took.every((value) => value.kind === 'unit' && value.unit.offset) ? 'difference' : undefined;
    case '+':
      return result.kind === 'list' || result.kind === 'string' ? 'joined' : undefined;
    case 'SIN':
    case 'COS':
    case 'TAN':
      return took[0].kind === 'real' ? angle : undefined;
    case 'DUP':
      return 'duplicate';
    case 'CLEAR':
      return 'undo';
    case 'STO':
      return 'variable';
    case 'SOLVE':
      return solutionsLesson(result);
    default:
      return undefined;
  }
}
