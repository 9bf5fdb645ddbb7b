import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo, type ComponentProps, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { keyFor } from '../../../engine/keys/keys';
import { menuPage, menuPages, type MenuPage } from '../../../engine/keys/menus';
import type { MenuPlace, Variable } from '../../../engine/state';
import { keyName, menuLabel, menuName } from '../../../i18n/keys';
import { calculatorStrings } from '../../../i18n/screens/calculator';
import { FittedText, Icon, KeySurface, size, space, useLocale, useStrings, useTheme, widthInEms } from '../../ui';
import { useControls, useKeyPress } from '../controls';
import type { KeyGrid } from '../layout';
import { KeyRing } from '../Ring';
import { CalculatorKey } from './CalculatorKey';

const PICKER_WIDTH = 78;
const NEXT_WIDTH = 34;
const CHEVRON = 14;
const LEAST_KEY_EMS = 2.8;
const LEAST_PAGE_EMS = 17;

function SoftKey({ id, scale = 1, ...key }: ComponentProps<typeof CalculatorKey>): ReactElement {
  const controls = useControls();
  const strings = useStrings(calculatorStrings);
  // The symbols of units and constants would be lost at the size that suits a word in capitals.
  const isSymbol = ['unit', 'constant'].includes(keyFor(id).action.type);
  return (
    <CalculatorKey
      {...key}
      id={id}
      scale={isSymbol ? scale * 1.25 : scale}
      onHold={() => controls?.explain(id)}
      holdName={strings.explain}
    />
  );
}

interface Bar {
  width: number;
  height: number;
}

function Page({ page, width, height, scale }: Bar & { page: MenuPage; scale: number }): ReactElement {
  const locale = useLocale();
  const turnPage = useKeyPress('next');
  const turnBack = useKeyPress('previous');
  const hasMore = page.pageCount > 1;
  const room = width - (hasMore ? NEXT_WIDTH * scale : 0);
  const shares = page.keys.map((id) => Math.max(LEAST_KEY_EMS, widthInEms(keyFor(id).label)) + 1);
  const whole = Math.max(
    LEAST_PAGE_EMS,
    shares.reduce((sum, share) => sum + share, 0),
  );
  const place = `${page.page + 1}/${page.pageCount}`;
  return (
    <>
      {page.keys.map((id, index) => (
        <SoftKey
          key={index}
          id={id}
          tone="bare"
          flush
          width={(room * shares[index]) / whole}
          height={height}
          scale={scale}
        />
      ))}
      {hasMore && (
        <KeySurface
          testID="next"
          aria-label={keyName('next', locale)}
          onPress={turnPage}
          onHold={turnBack}
          holdName={keyName('previous', locale)}
          style={styles.next}
        >
          <Icon icon={ChevronRight} size={size.smallIcon * scale} />
          <FittedText
            text={place}
            variant="caption"
            color="dim"
            width={NEXT_WIDTH}
            scale={0.75}
            maxFontSizeMultiplier={1}
          />
          <KeyRing id="next" inside />
        </KeySurface>
      )}
    </>
  );
}

interface SoftMenuProps extends Bar {
  place: MenuPlace;
  variables: readonly Variable[];
  choosing: boolean;
  /** Shows every key at once, in place of a page. */
  whole?: KeyGrid;
  scale: number;
}

export const SoftMenu = memo(function SoftMenu(props: SoftMenuProps): ReactElement {
  const { place, variables, choosing, whole, width, height, scale } = props;
  const { colors } = useTheme();
  const locale = useLocale();
  const strings = useStrings(calculatorStrings);
  const page = menuPage(place, variables);
  const name = menuName(page.id, locale);
  const label = menuLabel(page.id, locale);
  const pickerWidth = whole ? width / 2 : PICKER_WIDTH * scale * (label.length > 6 ? 1.3 : 1);

  return (
    <View style={whole && [styles.whole, { borderColor: colors.line }]}>
      <View style={[styles.row, { height: whole ? size.touch : height, borderColor: colors.line }]}>
        <KeySurface
          testID="menus"
          aria-label={`${keyName('menus', locale)}: ${name}`}
          aria-expanded={choosing}
          onPress={useKeyPress('menus')}
          style={[styles.picker, { width: pickerWidth }, choosing && { backgroundColor: colors.highlight }]}
        >
          <FittedText
            text={label}
            variant="tag"
            color={choosing ? 'ink' : 'dim'}
            width={pickerWidth - CHEVRON - space.md}
            scale={scale}
            minimumFontScale={0.8}
            maxFontSizeMultiplier={1.2}
          />
          <Icon icon={choosing ? ChevronUp : ChevronDown} color="dim" size={CHEVRON} />
          <KeyRing id="menus" inside />
        </KeySurface>
        {!whole && <View style={[styles.divider, { backgroundColor: colors.line }]} />}
        {page.keys.length === 0 && (
          <FittedText
            text={strings.emptyMenu}
            variant="caption"
            color="dim"
            align="center"
            width={width - pickerWidth - 1}
            style={styles.empty}
          />
        )}
        {!whole && <Page page={page} width={width - pickerWidth - 1} height={height - 1} scale={scale} />}
      </View>
      {whole && (
        <ScrollView
          keyboardShouldPersistTaps="always"
          contentContainerStyle={[styles.keys, { gap: whole.gap, padding: whole.margin }]}
        >
          {menuPages(page.id, variables)
            .flat()
            .map((id) => (
              <SoftKey
                key={id}
                id={id}
                tone="word"
                width={whole.keyWidth}
                height={whole.keyHeight}
                scale={whole.scale}
              />
            ))}
        </ScrollView>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  whole: { flex: 1, borderBottomWidth: 1 },
  row: { flexDirection: 'row', borderBottomWidth: 1 },
  picker: { flexDirection: 'row', alignItems: 'center', gap: space.xxs, paddingLeft: space.sm },
  divider: { width: 1, marginVertical: space.sm },
  next: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  empty: { flex: 1, alignSelf: 'center' },
  keys: { flexDirection: 'row', flexWrap: 'wrap' },
});
