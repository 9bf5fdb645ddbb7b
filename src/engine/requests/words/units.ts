/** Shorthand from drawings, quotes and sites that the catalogue's own words leave out. Case makes no difference. */
export const UNIT_SHORTHAND: Readonly<Record<string, string>> = {
  ft: "'|lf|l.f.|fts",
  in: "\"|''|incha|inchas|pulgs",
  m: 'm|mt|mts|mtr|mtrs',
  cm: 'cms',
  mm: 'mm|mms',
  km: 'kms',
  'ft^2': 'sf|s.f.|sqft',
  'in^2': 'sqin',
  'yd^2': 'sy|s.y.|sqyd',
  'm^2': 'sqm|㎡',
  'ft^3': 'cf|c.f.|cuft',
  'in^3': 'cuin',
  'yd^3': 'cy|c.y.|cuyd',
  'm^3': 'cbm|㎥',
  L: 'lt|lts|ltr|ltrs',
  g: 'g|gr|grs|gm|gms',
  kg: 'kgs',
  s: 'secs|seg',
  '°': 'degs',
  '°C': '° C|℃',
  '°F': '° F|℉|farenheit|degrees farenheit|grados farenheit',
  K: '°K|degrees Kelvin|grados Kelvin',
  mol: 'gmol',
  psi: 'p.s.i.',
  psf: 'p.s.f.',
  mph: 'm.p.h.',
  rpm: 'r.p.m.',
  bdft: 'b.f.',
  N: 'n',
  J: 'j',
  V: 'v',
  W: 'w',
  MPa: 'mpa',
  MHz: 'mhz',
  'Btu/h': 'btuh',
  'W/(m*K)': 'W/mK',
  'W/(m^2*K)': 'W/m²K|W/m2K',
  'kN*m': 'knm',
  'lbf*ft': 'ftlb|ftlbs|lbft',
};

/** Where a person types these, they win over the SI symbol with the same letters. */
export const TYPED_SYMBOLS: ReadonlyMap<string, string> = new Map([
  ['Mm', 'mm'],
  ['Nm', 'N*m'],
  ['PA', 'Pa'],
  ['PT', 'pt'],
  ['QT', 'qt'],
]);

/** SI symbols that are also an everyday unit in capitals. */
export const DOUBTFUL_SYMBOLS: ReadonlyMap<string, readonly string[]> = new Map([
  ['ML', ['mL', 'ML']],
  ['Ml', ['mL', 'ML']],
  ['Mt', ['m', 'Mt']],
  ['MT', ['m', 't', 'MT']],
]);

/** Everyday names for constants, beside their titles. */
export const CONSTANT_WORDS: Readonly<Record<string, string>> = {
  g: 'gravity|gravedad|gₙ|gn|acceleration due to gravity|acceleration of gravity|aceleración de la gravedad',
  h: "Planck's constant",
  k: "Boltzmann's constant",
  NA: "Avogadro's number|Avogadro's constant|número de Avogadro",
  R: 'gas constant',
};
