const HAIRLINE = /[ .,:;'′·|!iIjl]/;
const NARROW = /[/″"°()[\]{}ftr²³⁴⁻₀-₉]/;
const WIDE = /[ACDGHKNOQUVXY]/;
const BROAD = /[mwMW%→@]/;

function emsOf(character: string): number {
  if (HAIRLINE.test(character)) return 0.29;
  if (NARROW.test(character)) return 0.45;
  if (BROAD.test(character)) return 0.98;
  return WIDE.test(character) ? 0.77 : 0.66;
}

/** A slightly generous width of a text in Inter, in ems. It is known before layout, so that nothing is drawn twice. */
export function widthInEms(text: string): number {
  let ems = 0;
  for (const character of text) ems += emsOf(character);
  return ems;
}

/** The largest size within the bounds at which the text takes one line. */
export const fittingSize = (text: string, width: number, smallest: number, largest: number): number =>
  Math.min(largest, Math.max(smallest, width / widthInEms(text)));
