import { useAppSelector } from '../../store/hooks';
import { selectError, selectErrorText, selectMessages, selectRunning } from '../../store/selectors';
import type { Status } from './controls';

export const useStatus = (): Status => ({
  problem: useAppSelector(selectError),
  errorText: useAppSelector(selectErrorText),
  messages: useAppSelector(selectMessages),
  running: useAppSelector(selectRunning),
});
