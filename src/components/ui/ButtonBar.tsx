import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { space } from './theme';

/** Buttons that share a screen's width, under the reason why the last one failed. */
export function ButtonBar({ error, children }: { error?: string; children: ReactNode }): ReactElement {
  return (
    <>
      {error !== undefined && (
        <Text role="alert" variant="caption" color="mark">
          {error}
        </Text>
      )}
      <View style={styles.bar}>
        {Children.map(children, (button) => button && <View style={styles.share}>{button}</View>)}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  share: { flexGrow: 1, maxWidth: '100%' },
});
