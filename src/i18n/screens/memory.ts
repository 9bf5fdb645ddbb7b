import { defineStrings } from '../strings';

export const memoryStrings = defineStrings(
  {
    title: 'Memory',
    toStore: 'Value to store',
    nothingToStore: 'Enter a number or a measurement on the calculator, then store it here.',
    howToRecall: 'Tap a stored value to put it back on the stack.',
    empty: 'Empty',
    store: 'Store',
    storeIn: (slot: number): string => `Store in slot ${slot}`,
    recall: (slot: number, value: string): string => `Recall slot ${slot}: ${value}`,
    clear: (slot: number): string => `Clear slot ${slot}`,
    stored: (slot: number): string => `Stored in slot ${slot}`,
    replaced: (slot: number): string => `Slot ${slot} replaced`,
    cleared: (slot: number): string => `Slot ${slot} cleared`,
  },
  {
    title: 'Memoria',
    toStore: 'Valor para guardar',
    nothingToStore: 'Escribe un número o una medida en la calculadora y luego guárdalo aquí.',
    howToRecall: 'Toca un valor guardado para ponerlo de nuevo en la pila.',
    empty: 'Vacía',
    store: 'Guardar',
    storeIn: (slot) => `Guardar en la memoria ${slot}`,
    recall: (slot, value) => `Recuperar la memoria ${slot}: ${value}`,
    clear: (slot) => `Vaciar la memoria ${slot}`,
    stored: (slot) => `Guardado en la memoria ${slot}`,
    replaced: (slot) => `Memoria ${slot} reemplazada`,
    cleared: (slot) => `Memoria ${slot} vaciada`,
  },
);
