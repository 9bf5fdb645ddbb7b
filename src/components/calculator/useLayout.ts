import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layoutFor, type Layout } from './layout';

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return useMemo(
    () => layoutFor(width - left - right, height - top - bottom),
    [width, height, top, right, bottom, left],
  );
}
