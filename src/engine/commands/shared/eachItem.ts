import { ListBuilder } from '../../rpl/values/extent';
import type { Value } from '../../value';

/** Works on a value, or on each element of a list and its inner lists. The dispatcher does this for functions alone. */
export function* eachItem<Pause>(
  value: Value,
  work: (item: Value) => Generator<Pause, Value, undefined>,
): Generator<Pause | undefined, Value, undefined> {
  if (value.kind !== 'list') return yield* work(value);
  const results = new ListBuilder();
  for (const item of value.items) {
    results.add([yield* eachItem(item, work)]);
    yield;
  }
  return results.finish();
}
