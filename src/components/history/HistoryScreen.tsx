import History from 'lucide-react-native/icons/history';
import { useState, type ReactElement } from 'react';
import { countOf } from '../../engine/paged';
import { historyStrings } from '../../i18n/screens/history';
import { clearHistory } from '../../store/actions';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectHistory } from '../../store/selectors';
import { Button, ConfirmDialog, EmptyState, NewestFirstList, Screen, useStrings } from '../ui';
import { HistoryRow } from './HistoryRow';

export function HistoryScreen(): ReactElement {
  const strings = useStrings(historyStrings);
  const history = useAppSelector(selectHistory);
  const dispatch = useAppDispatch();
  const [clearing, setClearing] = useState(false);
  const count = countOf(history);

  return (
    <Screen
      title={strings.title}
      scroll={false}
      actions={count > 0 && <Button label={strings.clearAll} onPress={() => setClearing(true)} />}
    >
      {count > 0 ? (
        <NewestFirstList
          pages={history}
          caption={strings.howTo}
          renderRow={(entry, older) => <HistoryRow entry={entry} older={older} />}
        />
      ) : (
        <EmptyState icon={History} title={strings.emptyTitle} message={strings.emptyMessage} />
      )}
      {clearing && (
        <ConfirmDialog
          title={strings.clearTitle}
          message={strings.clearMessage(count)}
          label={strings.clearAll}
          onConfirm={() => dispatch(clearHistory())}
          onClose={() => setClearing(false)}
        />
      )}
    </Screen>
  );
}
