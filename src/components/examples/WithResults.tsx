import type { ReactElement } from 'react';
import { Text } from '../ui';

const unbroken = (result: string): string => (result.length > 24 ? result : result.replaceAll(' ', '\u00a0'));

/** A sentence with the calculator's figures in bold. */
export function WithResults({ parts, testID }: { parts: readonly string[]; testID?: string }): ReactElement {
  return (
    <Text testID={testID}>
      {parts.map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} variant="heading">
            {unbroken(part)}
          </Text>
        ),
      )}
    </Text>
  );
}
