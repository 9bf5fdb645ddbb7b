import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { calculatorStrings } from '../../../i18n/screens/calculator';
import { dismissDamage, retrySave } from '../../../store/actions';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectDamageNotice, selectSaveNotice } from '../../../store/selectors';
import { IconButton, space, Text, useAnnouncement, useStrings, useTheme } from '../../ui';

export const StorageNotice = memo(function StorageNotice(): ReactElement | null {
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const strings = useStrings(calculatorStrings);
  const damage = useAppSelector(selectDamageNotice);
  const unsaved = useAppSelector(selectSaveNotice);
  const notice = damage ?? unsaved ?? undefined;
  useAnnouncement(notice);
  if (!notice) return null;
  return (
    <View style={[styles.notice, { backgroundColor: colors.mark }]}>
      <Text role="alert" variant="caption" color="onMark" maxFontSizeMultiplier={1.1} style={styles.text}>
        {notice}
      </Text>
      {damage ? (
        <IconButton icon={X} color="onMark" label={strings.dismiss} onPress={() => dispatch(dismissDamage())} />
      ) : (
        <IconButton icon={RotateCw} color="onMark" label={strings.tryAgain} onPress={() => dispatch(retrySave())} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.md, paddingVertical: space.xs },
  text: { flex: 1 },
});
