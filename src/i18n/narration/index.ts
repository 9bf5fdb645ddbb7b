import { helpFor } from '../../content/help';
import type { Problem } from '../../engine/errors';
import { inputsOf } from '../../engine/keys/formInputs';
import type { Locale, Settings } from '../../engine/settings';
import { findConstant } from '../../engine/units/constants';
import type { Unit } from '../../engine/units/unit';
import { buildNotes } from '../build';
import { describeProblem } from '../problems';
import { buildLabel, markText } from '../values';
import { lessonOf, lessons } from './lessons';
import { commandSentences, stepSentences } from './sentences';
import { OPERATOR_SIGNS, type Narration, type Told } from './told';
import { labelText, valueText, withLengthsUnbroken } from './values';

/** Their sentences say where the values went, so no result follows. */
const SELF_EXPLAINING: ReadonlySet<string> = new Set(['DUP', 'SWAP']);

/** A request with words in it, as opposed to the keypad's figures and symbols. */
const SPELT_OUT = /^[^_]*\p{L}{4}/u;

/** A step with its values put into words. */
interface Telling {
  readonly step: Told;
  readonly took: readonly string[];
  readonly gave: readonly string[];
  readonly locale: Locale;
}

const closed = (sentence: string): string => (/[.?!]$/.test(sentence) ? sentence : `${sentence}.`);

const withResult = (sentence: string, { gave, locale }: Telling): string =>
  gave.length === 0 ? sentence : `${sentence}: ${stepSentences[locale].list(gave)}`;

const pluralOf = ({ factors: [first, ...others] }: Unit, locale: Locale): string | undefined =>
  others.length === 0 && first.power === 1 ? first.named.words[locale][1] : undefined;

/** Says why a sum of mixed units came out in the one that it did. */
function unitReason({ step, locale }: Telling): string {
  const [first, second, result] = [...step.took, ...step.gave].map((value) => value.kind === 'unit' && value.unit);
  if (!first || !second || first === second || result !== first) return '';
  const plural = pluralOf(first, locale);
  return `, ${stepSentences[locale].firstUnit(plural ?? first.label, plural !== undefined)}`;
}

const isEveryday = (name: string): name is keyof typeof commandSentences.en => Object.hasOwn(commandSentences.en, name);

function commandSentence(name: string, telling: Telling): string {
  const { step, took, locale } = telling;
  const { laidOut, ran, list } = stepSentences[locale];
  const inputs = inputsOf(name, []).map(
    (input, place) => `${buildLabel(input.name, locale).toLowerCase()} ${took[place]}`,
  );
  if (inputs.length > 0) return withResult(laidOut(name, list(inputs)), telling);
  if (name === 'CONVERT') return conversionSentence(telling);
  if (!isEveryday(name)) return withResult(ran(name, list(took)), telling);
  const sentence = commandSentences[locale][name](took, step.angle);
  if (SELF_EXPLAINING.has(name)) return sentence;
  return withResult(sentence, telling) + (name === '+' || name === '-' ? unitReason(telling) : '');
}

function conversionSentence(telling: Telling): string {
  const { step, took, locale } = telling;
  const { converted, gaveUnit, ran, list } = stepSentences[locale];
  const [result] = step.gave;
  if (result.kind !== 'unit') return withResult(ran('CONVERT', list(took)), telling);
  if (step.took[0].kind === 'real') return withResult(gaveUnit(took[0], result.unit.label), telling);
  return withResult(converted(took[0], pluralOf(result.unit, locale) ?? result.unit.label), telling);
}

function sentenceOf(telling: Telling): string {
  const { step, took, gave, locale } = telling;
  const { action } = step;
  const say = stepSentences[locale];
  const onlyGave = took.length === 0 && gave.length === 1;
  switch (action.type) {
    case 'entered':
    case 'workedOut': {
      const text = action.text.trim();
      if (!onlyGave) return withResult(say.ran(say.quoted(text), say.list(took)), telling);
      if (action.type === 'workedOut') return withResult(say.workedOut(say.quoted(text)), telling);
      const wasInWords = step.gave[0].kind === 'unit' && SPELT_OUT.test(text) && text !== gave[0];
      return wasInWords ? say.read(text, gave[0]) : say.put(gave[0]);
    }
    case 'command':
      return commandSentence(action.name, telling);
    case 'program':
      return onlyGave ? say.gave(action.name, gave[0]) : withResult(say.ran(action.name, say.list(took)), telling);
    case 'constant':
      return withResult(say.constant(findConstant(action.name)?.title[locale] ?? action.name), telling);
    case 'converted':
      return conversionSentence(telling);
    case 'recalled':
      return say.recalled(gave[0]);
    case 'edited':
      return say.edited(action.level, took[0], gave[0]);
  }
}

function failureSentence(problem: Problem, { step: { action }, took, locale }: Telling): string {
  const { tried, quoted, list } = stepSentences[locale];
  if ('text' in action) return `${tried(quoted(action.text.trim()), '')}. ${describeProblem(problem, locale)}`;
  if (!('name' in action)) return describeProblem(problem, locale);
  const command = problem.command === action.name ? undefined : problem.command;
  const name = OPERATOR_SIGNS.get(action.name) ?? action.name;
  return `${tried(name, list(took))}. ${describeProblem({ ...problem, command }, locale)}`;
}

/** What the figures of each BUILD command in the step leave out. */
function cautionsOf({ action, problem }: Told, locale: Locale): string[] {
  if (problem || (action.type !== 'command' && action.type !== 'workedOut')) return [];
  const words = action.type === 'command' ? [action.name] : action.text.split(/\s+/);
  return Object.entries(buildNotes[locale]).flatMap(([name, note]) => (note && words.includes(name) ? note : []));
}

function notesOf(step: Told, locale: Locale): string[] {
  const { action, messages, problem } = step;
  const { message, nothingChanged } = stepSentences[locale];
  const cautions = cautionsOf(step, locale);
  const lesson = lessonOf(step);
  const needsHelp = action.type === 'command' && !isEveryday(action.name) && cautions.length === 0;
  const explanation = lesson ? lessons[locale][lesson] : needsHelp && helpFor(action.name)?.[locale];
  const remark = [problem && nothingChanged, explanation].filter(Boolean).join(' ');
  return messages.map(message).concat(cautions, remark || []);
}

/** Several results that all have labels stand under the sentence, and each mark of a list has its own line. */
function labelledResults({ gave }: Told, settings: Settings): Narration['results'] {
  if (gave.length < 2 || gave.some(({ label }) => label === undefined)) return [];
  return gave.flatMap((value) => {
    const label = labelText(value, settings.locale) ?? '';
    if (value.kind !== 'list') return { label, text: valueText(value, settings) };
    return value.items.map((mark, place) => ({ label: `${label} · ${place + 1}`, text: markText(mark, settings) }));
  });
}

/** Tells a step in plain words, and why it came out as it did. */
export function narrate(step: Told, settings: Settings): Narration {
  const { locale } = settings;
  const { problem } = step;
  const [took, gave] = [step.took, step.gave].map((values) => values.map((value) => valueText(value, settings)));
  const results = labelledResults(step, settings);
  const telling: Telling = { step, took, gave: results.length > 0 ? [] : gave, locale };
  const words = withLengthsUnbroken(problem ? failureSentence(problem, telling) : sentenceOf(telling));
  const sentence = results.length > 0 ? `${words}:` : closed(words);
  return { sentence, results, notes: notesOf(step, locale), failed: problem !== undefined };
}
