import { useCallback, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { draftOf, readDraft, textInFull, typeInDraft } from '../../engine/keys/draft';
import { fromEnd } from '../../engine/paged';
import { EMPTY_ENTRY, type Entry } from '../../engine/state';
import { unitColumn } from '../../engine/units/column';
import { isQuantity, type Quantity } from '../../engine/value';
import { commonStrings } from '../../i18n/screens/common';
import { keyboardStrings } from '../../i18n/screens/constructionKeyboard';
import { submit } from '../../store/actions';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings, selectStack } from '../../store/selectors';
import { useLayout } from '../calculator/useLayout';
import type { ScreenProps } from '../navigation/routes';
import { Button, radius, space, Text, useStrings, useTheme } from '../ui';
import { DraftKeys } from './DraftKeys';
import { DraftPanel } from './DraftPanel';
import { UnitPicker } from './UnitPicker';

const SHEET_HEIGHT = { stacked: 760, sideBySide: 580 };

interface SheetProps {
  level: number;
  original: Quantity;
  onClose: () => void;
}

function Sheet({ level, original, onClose }: SheetProps): ReactElement {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const strings = useStrings(keyboardStrings);
  const common = useStrings(commonStrings);
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const { width, sideBySide, keypadWidth, keys } = useLayout();

  const [dimension] = useState(() => unitColumn(original, settings)?.dimension);
  const [draft, setDraft] = useState(() => draftOf(textInFull(original), false));
  const [refused, setRefused] = useState<Entry>();
  const edited = draft.text !== textInFull(original);
  const { result: value, problem } = edited ? readDraft(draft, settings) : { result: original };
  // A sum that waits for its next number is no error until the person tries to save it.
  const waiting = problem?.hint?.code === 'numberMissing' && refused !== draft;

  const type = useCallback(
    (id: string) => setDraft((last) => typeInDraft(last, id, settings.locale)),
    [settings.locale],
  );
  const clear = useCallback(() => setDraft(EMPTY_ENTRY), []);

  function save(): void {
    if (!value) return setRefused(draft);
    if (edited) dispatch(submit({ replace: value, level }));
    onClose();
  }

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={strings.name}
      onAccessibilityEscape={onClose}
      style={[
        styles.sheet,
        { width, paddingBottom: bottom, backgroundColor: colors.background },
        { maxHeight: bottom + (sideBySide ? SHEET_HEIGHT.sideBySide : SHEET_HEIGHT.stacked) },
      ]}
    >
      <View style={styles.header}>
        <Button label={common.cancel} onPress={onClose} />
        <Text role="heading" variant="heading" align="center" maxFontSizeMultiplier={1.2} style={styles.fill}>
          {strings.title(level)}
        </Text>
        <Button kind="primary" label={common.save} onPress={save} />
      </View>
      <View style={[styles.fill, sideBySide && styles.beside]}>
        <View style={styles.fill}>
          <DraftPanel
            draft={draft}
            value={value}
            problem={waiting ? undefined : problem}
            settings={settings}
            width={sideBySide ? width - keypadWidth : width}
            onChange={setDraft}
            onSubmit={save}
          />
          <UnitPicker first={dimension} onKey={type} />
        </View>
        <View style={{ width: keypadWidth }}>
          <DraftKeys grid={keys} onKey={type} onClear={clear} />
        </View>
      </View>
    </View>
  );
}

/** Edits one level of the stack. Every way out but Save changes nothing. */
export function ConstructionKeyboardScreen({ route, navigation }: ScreenProps<'ConstructionKeyboard'>): ReactElement {
  const { level } = route.params;
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const value = useAppSelector((state) => fromEnd(selectStack(state), level));
  const close = (): void => navigation.goBack();
  return (
    <View style={[styles.scrim, { paddingTop: top + space.sm, backgroundColor: colors.scrim }]}>
      <Pressable aria-hidden accessible={false} tabIndex={-1} onPress={close} style={StyleSheet.absoluteFill} />
      {value && isQuantity(value) && <Sheet level={level} original={value} onClose={close} />}
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  sheet: { flex: 1, borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg, overflow: 'hidden' },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.sm },
  fill: { flex: 1 },
  beside: { flexDirection: 'row' },
});
