interface Spellings {
  readonly signs?: string;
  readonly en?: string;
  readonly es?: string;
}

/** A Spanish participle in each gender and number, before each of the links. */
const participle = (stem: string, ...links: string[]): string =>
  ['o', 'a', 'os', 'as'].flatMap((ending) => links.map((link) => stem + ending + link)).join('|');

/** The part that each word or sign can play. One may play several, and the rules choose by its place. */
export const ROLE_WORDS = {
  plus: { signs: '+', en: 'plus|add|added to', es: 'más' },
  minus: { signs: '-', en: 'minus|less|subtract|take away|take off', es: 'menos' },
  times: { signs: '*|·', en: 'times|multiplied by|lots of', es: `veces|${participle('multiplicad', ' por')}` },
  /** May stand between the sides of a size as well as after a count. */
  cross: { signs: 'x|×|✕', es: 'por' },
  /** Stands between the sides of a size. */
  by: { en: 'by' },
  divide: {
    signs: '/|÷',
    en: 'divided by|divide by|over',
    es: `entre|sobre|partido por|${participle('dividid', '', ' entre', ' por', ' en')}`,
  },
  power: { signs: '^|**', en: 'to the power of|to the power|raised to', es: 'elevado a|elevado a la' },
  squared: { en: 'squared', es: 'al cuadrado|elevado al cuadrado' },
  cubed: { en: 'cubed', es: 'al cubo|elevado al cubo' },
  squareRoot: {
    signs: '√|sqrt',
    en: 'square root|square root of|sqrt of|root|root of',
    es: 'raíz cuadrada|raíz cuadrada de|raíz|raíz de',
  },
  cubeRoot: { signs: '∛', en: 'cube root|cube root of|cubic root of', es: 'raíz cúbica|raíz cúbica de' },
  halfOf: { es: 'mitad de' },
  twice: { en: 'twice|double', es: 'doble de' },
  thrice: { en: 'triple', es: 'triple de' },
  percent: { signs: '%', en: 'percent|per cent', es: 'por ciento|porciento' },
  negative: { en: 'negative', es: 'negativo' },
  open: { signs: '(|[', en: 'open bracket|open parenthesis|open paren', es: 'abre paréntesis|abrir paréntesis' },
  close: { signs: ')|]', en: 'close bracket|close parenthesis|close paren', es: 'cierra paréntesis|cerrar paréntesis' },

  point: { en: 'point|dot', es: 'punto|coma' },
  /** Makes 32nds of "thirty". */
  second: { en: 'second|seconds' },
  fractionBar: { signs: '/', en: 'over', es: 'sobre' },
  /** Stands inside a number: "a hundred and five". */
  and: { signs: '&', en: 'and', es: 'y' },
  /** Joins the parts of a measure, as `and` does too. */
  with: { signs: ',', es: 'con' },
  article: { en: 'a|an' },
  the: { en: 'the', es: 'el|la' },
  of: { en: 'of', es: 'de' },
  /** Stands before a measure and leaves its size alone. */
  about: { signs: '≈|~|Ø|⌀', en: 'about|approximately|approx|roughly', es: 'aproximadamente|aprox|unos|unas' },

  per: { signs: '/', en: 'per', es: 'por' },
  /** Means `per` before a unit of time. */
  each: { en: 'a|an', es: 'al|a la' },
  squareBefore: { en: 'square|sq|sqr' },
  cubicBefore: { en: 'cubic|cu' },
  squareAfter: { es: 'cuadrado|cuadrados|cuadrada|cuadradas' },
  cubicAfter: { es: 'cúbico|cúbicos|cúbica|cúbicas' },
  linear: { en: 'linear|lineal|lin|running' },
  belowZero: { en: 'below zero', es: 'bajo cero' },
  /** Follows a measure and says what was measured. */
  remark: {
    en: 'long|wide|high|tall|deep|thick|thk|dia|diameter|approx|on center|on centre|o.c.|oc|o/c|typ|waste|even|exactly',
    es: 'de largo|de ancho|de alto|de altura|de fondo|de profundidad|de espesor|de grosor|de grueso|de diámetro|aprox|aproximadamente|lineal|lineales|de desperdicio',
  },

  convert: { signs: '->|→|=', en: 'to|in|into|as|converted to|is what in|equal in|equals what in', es: 'a|en' },
  howMany: {
    en: 'how many|is how many|are how many|equals how many',
    es: 'cuántos|cuántas|a cuántos|a cuántas|son cuántos|son cuántas',
  },
  /** Stands between the unit that is asked for and the quantity. */
  areIn: {
    en: 'in|is|are|is in|are in|are there in|is there in|is that|make|equal|equals|to',
    es: 'son|es|en|hay en|cabe en|caben en|tiene|tienen|mide|miden|equivale|equivalen|equivale a|equivalen a',
  },
  /** May stand before the unit that is asked for: "in decimal feet", `= ? ft`. */
  beforeTarget: { signs: '?', en: 'decimal' },
  to: { en: 'to', es: 'a' },
  from: { en: 'from', es: 'de|a' },
  addVerb: { en: 'add', es: 'suma|sumar|súmale|añade|agrega' },
  subtractVerb: { en: 'subtract|take|take away|take off', es: 'resta|restar|réstale|quita|quítale' },
  multiplyVerb: { en: 'multiply', es: 'multiplica|multiplicar' },
  divideVerb: { en: 'divide', es: 'divide|dividir' },
  swap: { es: 'intercambia|intercambiar' },
  duplicate: { en: 'duplicate' },

  opener: {
    signs: '¿|¡|=',
    en: "what's|whats|what is|what are|what does|how much is|how long is|how far is|convert|change|calculate|compute|find|work out|tell me|can you|could you|please|ok|okay|hey|so|um|uh",
    es: 'cuánto es|cuánto son|cuántos son|cuánto da|cuánto mide|cuál es|qué es|a cuánto equivale|a cuánto equivalen|convierte|convierte de|conviérteme|convertir|convertir de|pasa|pasar|cambia|cambiar|transforma|calcula|calcular|dime|por favor|oye|a ver',
  },
  closer: {
    signs: '.|…|?|!|,|;|=',
    en: 'equals|equals what|is what|please|pls|plz|thanks|thank you|thx',
    es: 'igual|es igual a|cuánto es|cuánto son|por favor|porfa|porfavor|gracias',
  },
} satisfies Record<string, Spellings>;

export type Role = keyof typeof ROLE_WORDS;

/** The command that a word or sign runs on the stack when it is the whole request. */
export const ROLE_COMMANDS: readonly (readonly [name: string, roles: readonly Role[]])[] = [
  ['+', ['plus', 'addVerb']],
  ['-', ['minus', 'subtractVerb']],
  ['*', ['times', 'cross', 'multiplyVerb']],
  ['/', ['divide', 'divideVerb']],
  ['^', ['power']],
  ['√', ['squareRoot']],
  ['SQ', ['squared']],
  ['NEG', ['negative']],
  ['%', ['percent']],
  ['SWAP', ['swap']],
  ['DUP', ['duplicate']],
];
