import { useIsFocused } from '@react-navigation/native';
import { useAppSelector } from '../../../store/hooks';
import type { RootState } from '../../../store/types';

/** Like `useAppSelector`, but keeps its last value while another screen is in front. */
export function useFocusedSelector<Value>(
  selector: (state: RootState) => Value,
  isEqual: (previous: Value, next: Value) => boolean = Object.is,
): Value {
  const isFocused = useIsFocused();
  return useAppSelector(
    selector,
    (previous, next) => !isFocused || isEqual(previous, next),
  );
}
