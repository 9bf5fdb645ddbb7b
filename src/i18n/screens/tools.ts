import { defineStrings } from '../strings';

export const toolsStrings = defineStrings(
  {
    title: 'Tools',
    Converter: ['Converter', 'Level 1 in nine units'],
    Memory: ['Memory', '18 slots that keep a value and its unit'],
    History: ['History', 'Every result, ready to use again'],
    Plot: ['Plot', 'Draw the graph of a formula'],
    Programs: ['Programs', 'Write, run, export and import'],
    Manual: ['Manual', 'From a first sum to algebra'],
  },
  {
    title: 'Herramientas',
    Converter: ['Conversor', 'El nivel 1 en nueve unidades'],
    Memory: ['Memoria', '18 memorias que guardan un valor y su unidad'],
    History: ['Historial', 'Cada resultado, listo para usarlo otra vez'],
    Plot: ['Gráfica', 'Dibuja la curva de una fórmula'],
    Programs: ['Programas', 'Escribe, ejecuta, exporta e importa'],
    Manual: ['Manual', 'De la primera suma al álgebra'],
  },
);
