import type { ReactElement } from 'react';
import { withLengthsUnbroken } from '../../i18n/narration/values';
import { Text, type TextProps } from './Text';

const BEFORE_FRACTION_OR_UNIT = /(?<=\d) (?=\d+\/|[\p{L}°]{1,3}(?!\p{L}))/gu;

/** No line breaks inside a measurement, and a non-joiner stops a phone from drawing a typed `->` as an arrow. */
const forReading = (text: string): string =>
  withLengthsUnbroken(text).replace(BEFORE_FRACTION_OR_UNIT, '\u00a0').replaceAll('->', '-\u200c>');

interface ProseProps extends TextProps {
  /** Or text and the calculator's figures by turns, which are set in bold. */
  text: string | readonly string[];
}

export function Prose({ text, ...look }: ProseProps): ReactElement {
  return (
    <Text {...look}>
      {[text].flat().map((part, index) =>
        index % 2 === 0 ? (
          forReading(part)
        ) : (
          <Text key={index} variant="heading">
            {forReading(part)}
          </Text>
        ),
      )}
    </Text>
  );
}
