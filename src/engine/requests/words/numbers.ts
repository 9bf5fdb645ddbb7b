import type { Translated } from '../../settings';

type Row = readonly [value: number, spellings: string];

const counting = (first: number, step: number, words: string): Row[] =>
  words.split(' ').map((spellings, index) => [first + index * step, spellings]);

/** In every table here, `|` separates the spellings of one word. Capitals and accents make no difference. */
export const CARDINALS: Translated<readonly Row[]> = {
  en: [
    ...counting(0, 1, 'zero|oh|nought one two three four five six seven eight nine'),
    ...counting(10, 1, 'ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'),
    ...counting(20, 10, 'twenty thirty forty|fourty fifty sixty seventy eighty ninety'),
  ],
  es: [
    ...counting(0, 1, 'cero uno|un|una dos tres cuatro cinco seis siete ocho nueve'),
    ...counting(10, 1, 'diez once doce trece catorce quince dieciséis diecisiete dieciocho diecinueve'),
    ...counting(21, 1, 'veintiuno|veintiún|veintiuna veintidós veintitrés veinticuatro veinticinco'),
    ...counting(26, 1, 'veintiséis veintisiete veintiocho veintinueve'),
    ...counting(20, 10, 'veinte treinta cuarenta cincuenta sesenta setenta ochenta noventa'),
    ...counting(100, 100, 'ciento|cien doscientos|doscientas trescientos|trescientas cuatrocientos|cuatrocientas'),
    ...counting(500, 100, 'quinientos|quinientas seiscientos|seiscientas setecientos|setecientas'),
    ...counting(800, 100, 'ochocientos|ochocientas novecientos|novecientas'),
  ],
};

/** Words that multiply the number before them. */
export const SCALES: Translated<readonly Row[]> = {
  en: [
    [100, 'hundred'],
    [1e3, 'thousand'],
    [1e6, 'million'],
    [1e9, 'billion'],
  ],
  es: [
    [1e3, 'mil'],
    [1e6, 'millón|millones'],
  ],
};

/** "Thirty seconds" is missing because it is also a time: the rule for fractions tells the two apart. */
export const DENOMINATOR_WORDS: Translated<readonly (readonly [value: number, singular: string, plural: string])[]> = {
  en: [
    [2, 'half|half a|half an', 'halves'],
    [3, 'third|3rd', 'thirds|3rds'],
    [4, 'quarter|fourth|4th|qtr', 'quarters|fourths|4ths|qtrs'],
    [5, 'fifth|5th', 'fifths|5ths'],
    [6, 'sixth|6th', 'sixths|6ths'],
    [7, 'seventh|7th', 'sevenths|7ths'],
    [8, 'eighth|8th', 'eighths|8ths'],
    [9, 'ninth|9th', 'ninths|9ths'],
    [10, 'tenth|10th', 'tenths|10ths'],
    [12, 'twelfth|12th', 'twelfths|12ths'],
    [16, 'sixteenth|16th', 'sixteenths|16ths'],
    [32, '32nd', '32nds'],
    [64, 'sixty-fourth|64th', 'sixty-fourths|64ths'],
    [100, 'hundredth|100th', 'hundredths|100ths'],
    [128, '128th', '128ths'],
    [1000, 'thousandth|1000th', 'thousandths|1000ths'],
  ],
  es: [
    [2, 'medio|media', 'medios'],
    [3, 'tercio|tercera parte', 'tercios|terceras partes'],
    [4, 'cuarto|cuarta parte', 'cuartos|cuartas partes'],
    [5, 'quinto|quinta parte', 'quintos|quintas partes'],
    [6, 'sexto|sexta parte', 'sextos'],
    [7, 'séptimo', 'séptimos'],
    [8, 'octavo|octava parte', 'octavos'],
    [9, 'noveno', 'novenos'],
    [10, 'décimo|décima|décima parte', 'décimos|décimas'],
    [12, 'doceavo', 'doceavos'],
    [16, 'dieciseisavo|dieciséis avo|16 avo|16avo', 'dieciseisavos|dieciséis avos|16 avos|16avos'],
    [
      32,
      'treintaidosavo|treintaydosavo|treinta y dosavo|32 avo|32avo',
      'treintaidosavos|treintaydosavos|treinta y dosavos|treinta y dos avos|32 avos|32avos',
    ],
    [
      64,
      'sesentaicuatroavo|sesentaycuatroavo|sesenta y cuatroavo|64 avo|64avo',
      'sesentaicuatroavos|sesentaycuatroavos|sesenta y cuatroavos|sesenta y cuatro avos|64 avos|64avos',
    ],
    [100, 'centésimo|centésima', 'centésimos|centésimas'],
    [1000, 'milésimo|milésima', 'milésimos|milésimas'],
  ],
};

/** What dictation writes for a number that it has misheard. These are offered, and never taken unasked. */
export const SOUNDALIKES: ReadonlyMap<string, string> = new Map([
  ['won', 'one'],
  ['to', 'two'],
  ['too', 'two'],
  ['tree', 'three'],
  ['for', 'four'],
  ['fore', 'four'],
  ['ate', 'eight'],
  ['eights', 'eighths'],
  ['sixteens', 'sixteenths'],
]);
