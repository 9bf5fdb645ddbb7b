import type { ReactElement } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';
import { useControls } from './controls';

/** A tap takes the focus from the entry line. This gives it back, so that a hardware keyboard goes on working. */
export function KeepFocus({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  const controls = useControls();
  if (!controls) return <View style={style}>{children}</View>;
  return (
    <Pressable accessible={false} tabIndex={-1} android_disableSound onPress={controls.focusField} style={style}>
      {children}
    </Pressable>
  );
}
