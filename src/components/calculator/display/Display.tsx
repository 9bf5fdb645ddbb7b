import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shownQuantity } from '../../../engine/keys/preview';
import { fromEnd } from '../../../engine/paged';
import type { CalcState } from '../../../engine/state';
import { tapeReadout } from '../../../engine/tape/readout';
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

const ONE_NUMBER = /^-?[\d.]\S*$/;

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
  const readout = useMemo(() => quantity && tapeReadout(quantity, settings), [quantity, settings]);
  const inches = readout?.inches ?? null;

  // In RPL the panes come and go. A number that has no unit yet leaves them as level 1 has them, so nothing jumps.
  const awaitsUnit = quantity?.kind !== 'unit' && ONE_NUMBER.test(entry.text);
  const placed = awaitsUnit && !bare ? fromEnd(stack, 1) : quantity;
  const placedTape = useMemo(() => (placed ? tapeReadout(placed, settings) : null), [placed, settings]);

  const keepsPlaces = settings.mode === 'ft' && !bare;
  const showsStack = !form && !choosingMenu;
  const showsColumn = showsStack && (keepsPlaces || placed?.kind === 'unit');
  const showsStrip = keepsPlaces ? !choosingMenu : showsStack && typeof placedTape?.inches === 'number';
  const showsReadout = showsStack && (keepsPlaces || placedTape !== null);
  const panesHeight = displayHeight - 1 - (showsStrip ? barHeight : 0);
  const pane = { settings, scale, width: displayWidth - (showsColumn ? columnWidth : 0) };

  return (
    <View style={[styles.display, { backgroundColor: colors.panel, borderColor: colors.line }]}>
      <View style={styles.panes}>
        <View style={{ width: pane.width }}>
          {controls && showsStack && <StorageNotice />}
          {showsStack && (
            <Stack
              stack={stack}
              hasError={Boolean(status?.problem)}
              height={panesHeight - (showsReadout ? 2 : 1) * barHeight}
              {...pane}
            />
          )}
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
        {!bare && (
          <UnitColumnView
            quantity={quantity}
            settings={settings}
            orders={unitOrders}
            shown={showsColumn}
            width={columnWidth}
            height={panesHeight}
            scale={scale}
          />
        )}
      </View>
      {status?.problem?.readings?.length ? (
        <Readings problem={status.problem} height={barHeight} />
      ) : (
        showsStrip && (
          <Strip
            stack={stack}
            hasKeys={settings.mode === 'ft'}
            entering={entry.text !== '' || form !== null}
            inches={inches}
            width={displayWidth}
            height={barHeight}
            scale={scale}
          />
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  display: { flex: 1, borderTopWidth: 1 },
  panes: { flex: 1, flexDirection: 'row' },
  folded: { height: 0, overflow: 'hidden' },
});
