import { defineStrings } from '../strings';

export const converterStrings = defineStrings(
  {
    title: 'Converter',
    hint: 'Tap a row to convert. Hold and drag it to reorder.',
    orderHint: 'Each kind of quantity keeps its own order.',
    reorder: 'Reorder',
    moveUp: (unit: string): string => `Move ${unit} up`,
    moveDown: (unit: string): string => `Move ${unit} down`,
    emptyTitle: 'Nothing to convert',
    emptyMessage: 'Enter a value with a unit, such as 50 kg, and it shows here in nine units.',
    emptyAction: 'Enter a value',
  },
  {
    title: 'Conversor',
    hint: 'Toca una fila para convertir. Mantenla y arrástrala para ordenar.',
    orderHint: 'Cada magnitud guarda su propio orden.',
    reorder: 'Ordenar',
    moveUp: (unit) => `Subir ${unit}`,
    moveDown: (unit) => `Bajar ${unit}`,
    emptyTitle: 'No hay nada que convertir',
    emptyMessage: 'Introduce un valor con su unidad, como 50 kg, y lo verás aquí en nueve unidades.',
    emptyAction: 'Introducir un valor',
  },
);
