import { useKeepAwake } from 'expo-keep-awake';
import List from 'lucide-react-native/icons/list';
import Share from 'lucide-react-native/icons/share';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { displayOf } from '../../engine/display';
import { sourceOf } from '../../engine/rpl/source';
import type { Settings } from '../../engine/settings';
import type { ListValue, Value } from '../../engine/value';
import { commonStrings } from '../../i18n/screens/common';
import { valueStrings } from '../../i18n/screens/value';
import { markText } from '../../i18n/values';
import { Typeset } from '../typeset/Typeset';
import {
  cardList,
  CardRow,
  CopyButton,
  EmptyState,
  FittedText,
  Icon,
  IconButton,
  Screen,
  space,
  Text,
  Touchable,
  typography,
  useServices,
  useStrings,
  useTheme,
  useToast,
} from '../ui';

interface ListScreenProps {
  title: string;
  list: ListValue;
  settings: Settings;
}

/** A list to work down with a tape in the other hand: large, numbered, ticked off, and the screen stays on. */
export function ListScreen({ title, list, settings }: ListScreenProps): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { colors } = useTheme();
  const { exporter } = useServices();
  const strings = useStrings(valueStrings);
  const common = useStrings(commonStrings);
  const toast = useToast();
  const [ticked, setTicked] = useState<readonly number[]>([]);
  const [sharing, setSharing] = useState(false);
  const textOf = (item: Value): string => (list.label || settings.mode === 'ft' ? markText : displayOf)(item, settings);

  async function share(): Promise<void> {
    const lines = list.items.map((item, index) => `${index + 1})  ${textOf(item)}`);
    setSharing(true);
    await exporter
      .shareText([title, '', ...lines, ''].join('\n'), 'tapestack-list.txt')
      .catch(() => toast(strings.shareFailed));
    setSharing(false);
  }

  function renderItem({ item, index }: { item: Value; index: number }): ReactElement {
    const done = ticked.includes(index);
    return (
      <CardRow index={index} count={list.items.length}>
        <Touchable
          role="checkbox"
          aria-checked={done}
          onPress={() => setTicked(done ? ticked.filter((each) => each !== index) : [...ticked, index])}
          style={[styles.row, done && { backgroundColor: colors.background }]}
        >
          <Icon icon={done ? SquareCheck : Square} color="dim" />
          <Text variant="heading" color="dim">
            {index + 1}
          </Text>
          {item.kind === 'algebraic' ? (
            <View style={styles.formula}>
              <Typeset strong expr={item.expr} size={typography.digit.fontSize} align="right" settings={settings} />
            </View>
          ) : (
            <FittedText
              text={textOf(item)}
              variant="result"
              color={done ? 'dim' : 'ink'}
              align="right"
              scale={1.15}
              minimumFontScale={0.55}
              style={styles.item}
            />
          )}
        </Touchable>
      </CardRow>
    );
  }

  const actions = (
    <>
      <Text variant="caption" color="dim">
        {strings.progress(ticked.length, list.items.length)}
      </Text>
      {!list.label && <CopyButton text={sourceOf(list)} />}
      <IconButton icon={Share} label={common.share} disabled={sharing} onPress={share} />
    </>
  );

  return (
    <Screen title={title} scroll={false} actions={list.items.length > 0 && actions}>
      <FlatList
        data={list.items}
        extraData={ticked}
        renderItem={renderItem}
        contentContainerStyle={cardList}
        ListEmptyComponent={<EmptyState icon={List} title={strings.emptyList} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  item: { flex: 1 },
  formula: { flex: 1, alignItems: 'flex-end' },
});
