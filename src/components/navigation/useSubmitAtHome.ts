import type { Input } from '../../engine/outcome';
import { submit } from '../../store/actions';
import { useAppDispatch } from '../../store/hooks';
import { useAppNavigation } from './routes';

/** Gives a function that hands an input to the calculator, and goes there to show what came of it. */
export function useSubmitAtHome(): (input: Input) => void {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  return (input) => {
    navigation.popTo('Home');
    dispatch(submit(input));
  };
}
