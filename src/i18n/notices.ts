import { defineStrings } from './strings';

export const noticeStrings = defineStrings(
  {
    droppedInputs: (count: number): string =>
      count === 1 ? '1 key pressed meanwhile was not entered' : `${count} keys pressed meanwhile were not entered`,
    notSaved: 'Your latest changes are not saved. The device may be full.',
    newerFormat: 'Your data comes from a newer Tapestack. Update the app to open it. Until then nothing is saved.',
    unavailable: 'Your data could not be opened. Close the app and open it again. Until then nothing is saved.',
    damaged: (parts: string): string => `Some saved data was damaged and is left out: ${parts}. The rest is kept.`,
    untoldStep: 'This step was saved in a form that can no longer be read.',
    sections: {
      stack: 'stack',
      slots: 'memory slots',
      variables: 'programs and variables',
      history: 'history',
      feed: 'help feed',
      settings: 'settings',
      preferences: 'prime keys and unit order',
      lastInputs: 'last inputs',
      entry: 'entry line',
      workspace: 'flags and plot range',
    },
  },
  {
    droppedInputs: (count) =>
      count === 1
        ? 'se descartó 1 tecla pulsada mientras tanto'
        : `se descartaron ${count} teclas pulsadas mientras tanto`,
    notSaved: 'Tus últimos cambios no están guardados. Puede que el dispositivo esté lleno.',
    newerFormat:
      'Tus datos son de un Tapestack más nuevo. Actualiza la app para abrirlos. Mientras, no se guarda nada.',
    unavailable: 'No se pudieron abrir tus datos. Cierra la app y ábrela de nuevo. Mientras, no se guarda nada.',
    damaged: (parts) => `Parte de lo guardado estaba dañado y se omitió: ${parts}. Lo demás se conserva.`,
    untoldStep: 'Este paso se guardó de una forma que ya no se puede leer.',
    sections: {
      stack: 'pila',
      slots: 'memorias',
      variables: 'programas y variables',
      history: 'historial',
      feed: 'guía de pasos',
      settings: 'ajustes',
      preferences: 'teclas favoritas y orden de unidades',
      lastInputs: 'últimos datos usados',
      entry: 'línea de entrada',
      workspace: 'banderas y rango de la gráfica',
    },
  },
);
