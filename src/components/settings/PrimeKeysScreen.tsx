import Check from 'lucide-react-native/icons/check';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { keyFor } from '../../engine/keys/keys';
import { MODES } from '../../engine/settings';
import { keyName } from '../../i18n/keys';
import { commonStrings } from '../../i18n/screens/common';
import { primeKeysStrings } from '../../i18n/screens/primeKeys';
import { settingsStrings } from '../../i18n/screens/settings';
import { resetPrimeKeys, setPrimeKey } from '../../store/actions';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectMode, selectPrimeKeys, selectVariables } from '../../store/selectors';
import { Ring } from '../calculator/Ring';
import type { ScreenProps } from '../navigation/routes';
import {
  Button,
  Icon,
  KeyCap,
  ListRow,
  Screen,
  SearchField,
  Segmented,
  size,
  space,
  Touchable,
  useLocale,
  useStrings,
  useToast,
} from '../ui';
import { ChoiceList } from './ChoiceList';
import { primeKeyChoices } from './primeKeyChoices';

const MODE_OPTIONS = MODES.map((value) => ({ value, label: value.toUpperCase() }));

export function PrimeKeysScreen({ route, navigation }: ScreenProps<'PrimeKeys'>): ReactElement {
  const dispatch = useAppDispatch();
  const locale = useLocale();
  const strings = useStrings(primeKeysStrings);
  const common = useStrings(commonStrings);
  const toast = useToast();
  const [mode, setMode] = useState(useAppSelector(selectMode));
  const [slot, setSlot] = useState(route.params?.slot ?? 1);
  const [query, setQuery] = useState('');
  const keys = useAppSelector(selectPrimeKeys)[mode];
  const variables = useAppSelector(selectVariables);
  const groups = useMemo(() => primeKeyChoices(mode, variables, locale), [mode, variables, locale]);

  function choose(command: string): void {
    dispatch(setPrimeKey({ mode, slot, command }));
    // Someone who held a key came to change that one alone.
    if (route.params?.slot === slot) navigation.goBack();
  }

  function reset(): void {
    dispatch(resetPrimeKeys(mode));
    const restore = (): void =>
      keys.forEach((command, index) => dispatch(setPrimeKey({ mode, slot: index + 1, command })));
    toast(strings.wereReset, { label: common.undo, onPress: restore });
  }

  return (
    <Screen
      title={useStrings(settingsStrings).primeKeys}
      scroll={false}
      actions={<Button label={strings.reset} onPress={reset} />}
    >
      <View style={styles.top}>
        <View role="radiogroup" aria-label={strings.keyToChange} style={styles.row}>
          {keys.map((id, index) => (
            <Touchable
              key={index}
              role="radio"
              aria-checked={slot === index + 1}
              aria-label={strings.key(index + 1, keyName(id, locale))}
              onPress={() => setSlot(index + 1)}
              style={styles.fill}
            >
              <KeyCap label={keyFor(id).label} tone={slot === index + 1 ? 'unit' : 'outline'} style={styles.key} />
              {slot === index + 1 && <Ring />}
            </Touchable>
          ))}
        </View>
        <View style={styles.row}>
          <Segmented
            label={strings.keypad}
            options={MODE_OPTIONS}
            value={mode}
            onChange={setMode}
            style={styles.fill}
          />
          <SearchField label={strings.search} query={query} onChange={setQuery} style={styles.search} />
        </View>
      </View>
      <ChoiceList
        groups={groups}
        query={query}
        onShowAll={() => setQuery('')}
        renderRow={({ id, label, description }) => (
          <ListRow
            title={label}
            subtitle={description}
            trailing={id === keys[slot - 1] && <Icon icon={Check} />}
            onPress={() => choose(id)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  top: { gap: space.md, paddingHorizontal: space.md, paddingVertical: space.xs },
  row: { flexDirection: 'row', gap: space.sm },
  key: { height: size.touch + space.xs },
  search: { flex: 2 },
});
