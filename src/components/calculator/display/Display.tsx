import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shownQuantity } from '../../../engine/keys/preview';
import type { CalcState } from '../../../engine/state';
import { tapeReadout } from '../../../engine/tape/readout';
import { unitColumn } from '../../../engine/units/column';
import { calculatorStrings } from '../../../i18n/screens/calculator';
import type { Preferences } from '../../../store/slices/preferences';
import { useStrings, useTheme } from '../../ui';
import { useControls, type Status } from '../controls';
import { EntryLine } from '../entry/EntryLine';
import { Readings } from '../entry/Readings';
import { InputFormView } from '../form/InputFormView';
import { MenuList } from '../keys/MenuList';
import type { Layout } from '../layout';
import { Readout } from '../tape/Readout';
import { Strip } from '../tape/Strip';
import { UnitColumnView } from '../units/UnitColumnView';
import { Stack } from './Stack';
import { StorageNotice } from './StorageNotice';

/** More would not be legible in the narrow column, which rounds to these. The Converter shows them all. */
const COLUMN_DIGITS = 12;

interface DisplayProps {
  state: CalcState;
  status?: Status;
  unitOrders?: Preferences['unitOrders'];
  layout: Layout;
  /** The stack and the command line alone, with the system keyboard up. */
  bare?: boolean;
}

/** The stack, or the form or list of menus in its place, with the entry line, the unit column and the tape. */
export function Display({ state, status, unitOrders, layout, bare = false }: DisplayProps): ReactElement {
  const { stack, entry, form, settings, choosingMenu } = state;
  const { displayWidth, displayHeight, columnWidth, barHeight, scale } = layout;
  const { colors } = useTheme();
  const controls = useControls();
  const strings = useStrings(calculatorStrings);

  const quantity = useMemo(
    () => (bare ? null : shownQuantity({ stack, entry, form, settings })),
    [bare, stack, entry, form, settings],
  );
  const column = useMemo(() => {
    const [digits, places] = [settings.digits, settings.places].map((count) => Math.min(count, COLUMN_DIGITS));
    return quantity && unitColumn(quantity, { ...settings, digits, places }, unitOrders);
  }, [quantity, settings, unitOrders]);
  const readout = quantity && tapeReadout(quantity, settings);
  const inches = readout?.inches ?? null;

  const keepsPlaces = settings.mode === 'ft' && !bare;
  const showsStack = !form && !choosingMenu;
  const showsColumn = showsStack && (keepsPlaces || column !== null);
  const showsStrip = keepsPlaces ? !choosingMenu : showsStack && inches !== null;
  const showsReadout = showsStack && (keepsPlaces || readout !== null);
  const panesHeight = displayHeight - 1 - (showsStrip ? barHeight : 0);
  const pane = { settings, scale, width: displayWidth - (showsColumn ? columnWidth : 0) };

  return (
    <View style={[styles.display, { backgroundColor: colors.panel, borderColor: colors.line }]}>
      <View style={styles.panes}>
        <View style={{ width: pane.width }}>
          {controls && showsStack && <StorageNotice />}
          {showsStack && <Stack stack={stack} height={panesHeight - (showsReadout ? 2 : 1) * barHeight} {...pane} />}
          {choosingMenu && (
            <MenuList mode={settings.mode} current={state.menus[settings.mode].id} width={pane.width} scale={scale} />
          )}
          {form && !choosingMenu && (
            <InputFormView
              form={form}
              variables={state.variables}
              draft={entry.text}
              height={panesHeight - barHeight}
              {...pane}
            />
          )}
          <View style={choosingMenu && !entry.text && styles.folded}>
            <EntryLine
              entry={entry}
              status={status}
              placeholder={form ? strings.formPlaceholder : undefined}
              startTyping={bare}
              height={barHeight}
              {...pane}
            />
          </View>
          {showsReadout && <Readout readout={readout} height={barHeight} {...pane} />}
        </View>
        {showsColumn && <UnitColumnView column={column} width={columnWidth} height={panesHeight} scale={scale} />}
      </View>
      {status?.problem?.readings?.length ? (
        <Readings problem={status.problem} height={barHeight} />
      ) : (
        showsStrip && <Strip state={state} inches={inches} width={displayWidth} height={barHeight} scale={scale} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  display: { flex: 1, borderTopWidth: 1 },
  panes: { flex: 1, flexDirection: 'row' },
  folded: { height: 0, overflow: 'hidden' },
});
