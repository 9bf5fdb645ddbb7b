import { findCommand } from '../../engine/commands/table';
import { isCall, nameExpr, type CallExpr, type Expr } from '../../engine/expr';
import { shortened } from '../../engine/numbers/format';
import { BINDING, INFIX } from '../../engine/rpl/operators';
import type { Settings } from '../../engine/settings';
import { formatQuantity } from '../../engine/units/format';
import { formulaStrings } from '../../i18n/screens/formula';
import { gap, text, type Case, type Phrase, type Row } from './parts';
import * as write from './phrases';

/** Past this many numbers, names and operators, the rest of an expression is left out. */
const MOST_NODES = 400;
/** So is whatever lies deeper than this. */
const MOST_DEPTH = 40;
/** A whole number up to this long is written in full. */
const MOST_EXACT_DIGITS = 120;

/** No form below takes a fixed number of arguments that is greater. */
const MOST_FIXED_ARGUMENTS = 4;

const WORD_GAP = 0.3;

const ELLIPSIS = nameExpr('…');

/** Written `sin x` and `sin² x`. */
const ELEMENTARY = /^(A?(SIN|COS|TAN)H?|SEC|CSC|COT|LN|LOG)$/;

const FORMS = new Map<string, (args: readonly Phrase[]) => Phrase>([
  ['*', write.product],
  ['/', ([top, bottom]) => write.fraction(top, bottom)],
  ['^', ([base, exponent]) => write.power(base, exponent)],
  ['NEG', ([x]) => write.negative(x)],
  ['INV', ([x]) => write.fraction(write.numeral('1'), x)],
  ['SQ', ([x]) => write.power(x, write.numeral('2'))],
  ['EXP', ([x]) => write.power(write.symbol('e'), x)],
  ['ALOG', ([x]) => write.power(write.numeral('10'), x)],
  ['LOG2', (args) => write.call(write.symbol('log2'), args)],
  ['√', ([x]) => write.radical(x)],
  ['XROOT', ([index, x]) => write.radical(x, index)],
  ['ABS', ([x]) => write.absolute(x)],
  ['!', ([x]) => write.factorial(x)],
  ['NOT', ([x]) => write.prefixed([text('not')], x)],
  // On paper, mod reaches over a whole sum. Here it does not, so it is bracketed inside one.
  ['MOD', (args) => write.relation('mod', BINDING.comparison, args, BINDING.product)],
  [
    '∫',
    ([from, to, body, variable]) =>
      write.prefixed([{ type: 'limits', sign: '∫', from: from.row, to: to.row }], body, write.differential(variable)),
  ],
  ['Σ', ([from, to, body]) => write.prefixed([{ type: 'limits', sign: 'Σ', from: from.row, to: to.row }], body)],
]);

const isWholeNumber = (expr: Expr): boolean => expr.type === 'number' && /^\d+$/.test(expr.text);

/** How an expression is written on paper. */
export function notationOf(whole: Expr, settings: Settings): Row {
  const words = formulaStrings[settings.locale];
  let nodesLeft = MOST_NODES;
  let depth = 0;

  function elementary({ name, args: [arg] }: CallExpr, exponent?: Expr): Phrase {
    const plain = write.symbol(name.toLowerCase());
    const head = exponent ? write.power(plain, phraseOf(exponent)) : plain;
    return arg.type === 'call' ? write.call(head, [phraseOf(arg)]) : write.bareCall(head, phraseOf(arg));
  }

  /** Maps a run of any length, as far as the first item that is left out. */
  function whileRoom<Result>(exprs: readonly Expr[], convert: (expr: Expr) => Result): Result[] {
    const results: Result[] = [];
    for (let hasRoom = true; hasRoom && results.length < exprs.length;) {
      hasRoom = nodesLeft > 0;
      results.push(convert(hasRoom ? exprs[results.length] : ELLIPSIS));
    }
    return results;
  }

  /** A chain of IFTE is one list of cases. */
  function casesOf(expr: Expr): Case[] {
    if (!isCall(expr, 'IFTE')) return [[phraseOf(expr).row, [text(words.otherwise)]]];
    const [condition, value, rest] = expr.args;
    const first: Case = [phraseOf(value).row, [text(words.if), gap(WORD_GAP), ...phraseOf(condition).row]];
    return [first, ...casesOf(nodesLeft > 0 ? rest : ELLIPSIS)];
  }

  function callPhrase(expr: CallExpr): Phrase {
    const { name, args } = expr;
    const [first, second] = args;
    if (name === '+') {
      const signed = (term: Expr): { sign: '+' | '−'; term: Phrase } =>
        isCall(term, 'NEG') ? { sign: '−', term: phraseOf(term.args[0]) } : { sign: '+', term: phraseOf(term) };
      return write.sum(phraseOf(first), whileRoom(args.slice(1), signed));
    }
    if (ELEMENTARY.test(name)) return elementary(expr);
    if (name === '^' && first.type === 'call' && ELEMENTARY.test(first.name) && isWholeNumber(second)) {
      return elementary(first, second);
    }
    if (name === 'IFTE')
      return {
        row: [{ type: 'cases', cases: casesOf(expr) }],
        binding: BINDING.comparison,
        starts: 'bracket',
        ends: 'open',
      };
    if (name === 'CONST' && first.type === 'name')
      return { ...write.symbol(first.name, false), starts: 'word', ends: 'word' };

    const phrases = args.length > MOST_FIXED_ARGUMENTS ? whileRoom(args, phraseOf) : args.map(phraseOf);
    const form = FORMS.get(name);
    if (form) return form(phrases);
    const binding = INFIX.get(name);
    const sign = name === 'AND' || name === 'OR' ? words.connectives[name] : name.toLowerCase();
    if (binding) return write.relation(sign, binding, phrases);
    if (!findCommand(name)) return write.call(write.symbol(name, true), phrases);
    const head = write.atom([text(name.replace(/[A-Z]/g, (letter) => letter.toLowerCase()))], 'word');
    return args.length === 0 ? head : write.call(head, phrases);
  }

  function phraseOf(expr: Expr): Phrase {
    // A term that has been begun is finished, unless it is itself huge.
    if (nodesLeft-- < -MOST_NODES || depth > MOST_DEPTH) return write.symbol(ELLIPSIS.name);
    switch (expr.type) {
      case 'number': {
        const isExact = isWholeNumber(expr) && expr.text.length <= MOST_EXACT_DIGITS;
        return write.numeral(isExact ? expr.text : shortened(expr.text, settings));
      }
      case 'quantity':
        return write.measure(formatQuantity(expr.quantity, settings));
      case 'name':
        return write.symbol(expr.name);
      case 'call': {
        depth++;
        const phrase = callPhrase(expr);
        depth--;
        return phrase;
      }
    }
  }

  return phraseOf(whole).row;
}
