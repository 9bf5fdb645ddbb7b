import type { Settings } from '../../settings';
import type { ListValue, StringValue, Value } from '../../value';
import { listValue, stringValue, unlabelled } from '../objects';
import { textOf } from '../source';
import { joinedLists } from './lists';
import { joinedStrings } from './strings';

const asList = (value: Value): ListValue => (value.kind === 'list' ? value : listValue([unlabelled(value)]));

const asString = (value: Value, settings: Settings): StringValue =>
  value.kind === 'string' ? value : stringValue(textOf(value, settings));

/** What `+` does where a list or a string takes part. */
export function join([left, right]: readonly Value[], settings: Settings): Value | undefined {
  if (left.kind === 'list' || right.kind === 'list') return joinedLists(asList(left), asList(right));
  if (left.kind !== 'string' && right.kind !== 'string') return undefined;
  return joinedStrings(asString(left, settings), asString(right, settings));
}
