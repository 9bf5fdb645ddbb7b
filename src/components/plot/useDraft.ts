import { useState } from 'react';
import { attempt, type Attempt, type Problem } from '../../engine/errors';

export interface Draft<Text> {
  readonly text: Text;
  readonly problem?: Problem;
  readonly edit: (text: Text) => void;
}

interface ReadableDraft<Value, Text> extends Draft<Text> {
  /** The text no longer stands for the value. */
  readonly changed: boolean;
  readonly read: (parse: (text: Text) => Value) => Attempt<Value>;
}

/** A value as text in a field. What the person typed stays until the value changes in some other way, as by a drag. */
export function useDraft<Value, Text>(value: Value, textOf: (value: Value) => Text): ReadableDraft<Value, Text> {
  const [typed, setTyped] = useState<{ text: Text; reading?: Attempt<Value> }>();
  const [lastValue, setLastValue] = useState(value);
  if (value !== lastValue) {
    setLastValue(value);
    if (value !== typed?.reading?.result) setTyped(undefined);
  }

  const text = typed?.text ?? textOf(value);
  return {
    text,
    changed: typed !== undefined && typed.reading?.result !== value,
    problem: typed?.reading?.problem,
    edit: (edited) => setTyped({ text: edited }),
    read: (parse) => {
      const reading = attempt(() => parse(text));
      setTyped({ text, reading });
      return reading;
    },
  };
}
