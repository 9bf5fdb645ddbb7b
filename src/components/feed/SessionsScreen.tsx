import Archive from 'lucide-react-native/icons/archive';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { countOf } from '../../engine/paged';
import { formatMoment } from '../../i18n/dates';
import { commonStrings } from '../../i18n/screens/common';
import { feedStrings } from '../../i18n/screens/feed';
import { deleteSession } from '../../store/actions';
import { useAppDispatch } from '../../store/hooks';
import type { Session } from '../../store/sessions';
import type { ScreenProps } from '../navigation/routes';
import { ConfirmDialog, EmptyState, IconButton, ListRow, NewestFirstList, Screen, useLocale, useStrings } from '../ui';
import { useSessions } from './useSessions';

export function SessionsScreen({ navigation }: ScreenProps<'Sessions'>): ReactElement {
  const strings = useStrings(feedStrings);
  const common = useStrings(commonStrings);
  const locale = useLocale();
  const dispatch = useAppDispatch();
  const { earlier } = useSessions();
  const [deleting, setDeleting] = useState<Session | null>(null);

  function renderRow(session: Session): ReactElement {
    const start = formatMoment(session.startedAt, locale);
    return (
      <ListRow
        title={start}
        subtitle={strings.steps(countOf(session.lines))}
        onPress={() => navigation.navigate('Session', { id: session.id })}
        trailing={
          <IconButton
            icon={Trash}
            color="dim"
            label={strings.deleteSession(start)}
            onPress={() => setDeleting(session)}
          />
        }
      />
    );
  }

  return (
    <Screen title={strings.earlier} scroll={false}>
      {earlier.length > 0 ? (
        <NewestFirstList pages={[earlier]} renderRow={renderRow} />
      ) : (
        <EmptyState icon={Archive} title={strings.noEarlierTitle} message={strings.noEarlierMessage} />
      )}
      {deleting && (
        <ConfirmDialog
          title={strings.deleteTitle}
          message={strings.deleteMessage(formatMoment(deleting.startedAt, locale))}
          label={common.delete}
          onConfirm={() => dispatch(deleteSession(deleting.id))}
          onClose={() => setDeleting(null)}
        />
      )}
    </Screen>
  );
}
