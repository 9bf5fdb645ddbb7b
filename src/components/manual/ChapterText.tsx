import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { exampleById } from '../../content/examples';
import type { Chapter } from '../../content/manual/chapter';
import { manualStrings } from '../../i18n/screens/manual';
import { ExampleRow } from '../examples/ExampleRow';
import { RowGroup, space, Text, useStrings } from '../ui';
import { BlockView } from './BlockView';
import { Heading } from './Writing';

export const ChapterText = memo(function ChapterText({ chapter }: { chapter: Chapter }): ReactElement {
  const strings = useStrings(manualStrings);
  return (
    <View style={styles.page}>
      <Text role="heading" variant="result">
        {chapter.title}
      </Text>
      {chapter.blocks.map((block, index) => (
        <BlockView key={index} block={block} />
      ))}
      {chapter.examples.length > 0 && (
        <>
          <Heading text={strings.examples} />
          <RowGroup>
            {chapter.examples.map((id) => (
              <ExampleRow key={id} example={exampleById(id)} />
            ))}
          </RowGroup>
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  page: { gap: space.md, paddingHorizontal: space.xs },
});
