import type { ReactElement } from 'react';
import { Text } from '../ui';
import type { TextProps } from '../ui/Text';

/** A line that broke inside 1 1/2″ would start with another length. */
const unbroken = (text: string): string => text.replace(/(?<=[\d′≈]) (?=\d|[\p{L}°]{1,3}(?!\p{L}))/gu, '\u00a0');

interface ProseProps extends TextProps {
  /** Or text and the calculator's figures by turns, which are set in bold. */
  text: string | readonly string[];
}

export function Prose({ text, ...look }: ProseProps): ReactElement {
  return (
    <Text {...look}>
      {[text].flat().map((part, index) =>
        index % 2 === 0 ? (
          unbroken(part)
        ) : (
          <Text key={index} variant="heading">
            {unbroken(part)}
          </Text>
        ),
      )}
    </Text>
  );
}
