export type KeyHint =
  { code: 'formIsOpen' } | { code: 'fieldIsEmpty' } | { code: 'oneValueToAField' } | { code: 'numberBeforeUnit' };
