import type { Translated } from '../engine/settings';

/** Spanish takes the type of the English, so a missing translation does not compile. */
export const defineStrings = <Strings>(en: Strings, es: NoInfer<Strings>): Translated<Strings> => ({ en, es });

/** A sentence for every code of a union of hints. */
export type HintWording<Hints extends { code: string }> = {
  [Hint in Hints as Hint['code']]: string | ((hint: Hint) => string);
};
