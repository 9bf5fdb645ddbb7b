import { defineStrings } from '../strings';

export const historyStrings = defineStrings(
  {
    title: 'History',
    howTo: 'Tap a result to put it on the stack. Swipe left to delete.',
    emptyTitle: 'No results yet',
    emptyMessage: 'Every result that you work out is kept here, ready to use again.',
    use: (expression: string, result: string): string => `${expression} gives ${result}. Put it on the stack`,
    deleteEntry: (expression: string): string => `Delete ${expression}`,
    deleted: 'Entry deleted',
    clearAll: 'Clear all',
    clearTitle: 'Clear the history?',
    clearMessage: (count: number): string =>
      `${count === 1 ? 'Its one entry' : `All ${count} entries`} will be deleted for good. The stack and memory stay.`,
  },
  {
    title: 'Historial',
    howTo: 'Toca un resultado para ponerlo en la pila. Deslízalo a la izquierda para borrarlo.',
    emptyTitle: 'Aún no hay resultados',
    emptyMessage: 'Aquí se guarda cada resultado que calculas, listo para usarlo otra vez.',
    use: (expression, result) => `${expression} da ${result}. Ponerlo en la pila`,
    deleteEntry: (expression) => `Borrar ${expression}`,
    deleted: 'Entrada borrada',
    clearAll: 'Borrar todo',
    clearTitle: '¿Borrar el historial?',
    clearMessage: (count) =>
      `${count === 1 ? 'Su única entrada se borrará' : `Las ${count} entradas se borrarán`} para siempre. La pila y la memoria se conservan.`,
  },
);
