import { memo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { keyFor } from '../../engine/keys/keys';
import { CONSTANTS } from '../../engine/units/constants';
import { NAMED_DIMENSIONS } from '../../engine/units/dimensions';
import { parseUnit } from '../../engine/units/unit';
import { dimensionNames } from '../../i18n/dimensions';
import { keyboardStrings } from '../../i18n/screens/constructionKeyboard';
import { spokenUnit } from '../../i18n/spoken';
import { Chip, size, space, Text, Touchable, useLocale, useStrings, useTheme } from '../ui';

type Dimension = (typeof NAMED_DIMENSIONS)[number];

interface UnitPickerProps {
  /** The dimension to show first, where it has a list of units. */
  first: string | null | undefined;
  onKey: (id: string) => void;
}

/** Every unit by its dimension, and the constants. */
export const UnitPicker = memo(function UnitPicker({ first, onKey }: UnitPickerProps): ReactElement {
  const { colors } = useTheme();
  const locale = useLocale();
  const strings = useStrings(keyboardStrings);
  const names = useStrings(dimensionNames);
  const own = NAMED_DIMENSIONS.find(({ id }) => id === first) ?? NAMED_DIMENSIONS[0];
  const [chosen, setChosen] = useState<Dimension | 'constants'>(own);
  const groups = [own, 'constants' as const, ...NAMED_DIMENSIONS.filter((dimension) => dimension !== own)];

  function tab(group: typeof chosen): ReactElement {
    const label = group === 'constants' ? strings.constants : names[group.id];
    const selected = group === chosen;
    return (
      <Touchable
        key={label}
        role="tab"
        aria-selected={selected}
        onPress={() => setChosen(group)}
        style={[styles.tab, { borderColor: selected ? colors.ink : colors.line }]}
      >
        <Text variant="button" color={selected ? 'ink' : 'dim'} maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      </Touchable>
    );
  }

  function unitKey(source: string): ReactElement {
    const unit = parseUnit(source);
    return (
      <Chip
        key={source}
        label={unit.label}
        aria-label={spokenUnit(unit, locale)}
        onPress={() => onKey(`unit:${source}`)}
      />
    );
  }

  function constantKey({ name, title }: (typeof CONSTANTS)[number]): ReactElement {
    const { id, label } = keyFor(`const:${name}`);
    return <Chip key={id} label={`${label}  ${title[locale]}`} aria-label={title[locale]} onPress={() => onKey(id)} />;
  }

  return (
    <View style={styles.picker}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.tabs}
      >
        <View role="tablist" aria-label={strings.groups} style={styles.row}>
          {groups.map(tab)}
        </View>
      </ScrollView>
      <ScrollView
        key={groups.indexOf(chosen)}
        testID="unit-keys"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.keys}
      >
        {chosen === 'constants' ? CONSTANTS.map(constantKey) : chosen.units.map(unitKey)}
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  picker: { flex: 1 },
  tabs: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row' },
  tab: { minHeight: size.touch, justifyContent: 'center', paddingHorizontal: space.md, borderBottomWidth: 2 },
  keys: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.xs,
    paddingHorizontal: space.sm,
    paddingTop: space.xs,
  },
});
