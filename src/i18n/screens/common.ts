import { defineStrings } from '../strings';

export const commonStrings = defineStrings(
  {
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    copy: 'Copy',
    copied: 'Copied',
    copyFailed: 'Couldn’t copy that',
    crashTitle: 'This screen couldn’t be drawn',
    crashMessage: 'Your stack, memory and programs are safe.',
    crashAction: 'Back to the calculator',
    crashUndo: 'Undo the last step and go back',
  },
  {
    back: 'Atrás',
    cancel: 'Cancelar',
    close: 'Cerrar',
    copy: 'Copiar',
    copied: 'Copiado',
    copyFailed: 'No se pudo copiar',
    crashTitle: 'No se pudo mostrar esta pantalla',
    crashMessage: 'Tu pila, tus memorias y tus programas están a salvo.',
    crashAction: 'Volver a la calculadora',
    crashUndo: 'Deshacer el último paso y volver',
  },
);
