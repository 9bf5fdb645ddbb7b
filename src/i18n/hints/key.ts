import type { KeyHint } from '../../engine/keys/hints';
import { defineStrings, type HintWording } from '../strings';

export const keyHints = defineStrings<HintWording<KeyHint>>(
  {
    formIsOpen: 'Run the form with ENTER, or close it first.',
    fieldIsEmpty: 'Fill in the marked input.',
    oneValueToAField: 'An input takes one value.',
    numberBeforeUnit: 'Type the number first, then its unit.',
  },
  {
    formIsOpen: 'Calcula el formulario con ENTER o ciérralo primero.',
    fieldIsEmpty: 'Completa el dato marcado.',
    oneValueToAField: 'Cada dato lleva un solo valor.',
    numberBeforeUnit: 'Escribe primero el número y luego su unidad.',
  },
);
