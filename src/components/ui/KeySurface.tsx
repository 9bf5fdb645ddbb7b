import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { useMemo, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type GestureResponderEvent, type ViewProps } from 'react-native';
import { Gesture, GestureDetector, type ComposedGesture, type GestureType } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useTheme } from './theme';

const HOLD_MS = 450;
const LONGEST_TAP_MS = 60_000;
const THUMB_SLIP = 24;
/** TalkBack's double tap is an action. VoiceOver's is `onAccessibilityTap`. */
const TAP_ACTIONS = Platform.OS === 'android' ? [{ name: 'activate' }] : [];

/** The key that is down and has yet to act. The next touch settles it, so that two thumbs keep their order. */
let waiting: { key: SharedValue<number>; press: () => void } | null = null;

function settleWaiting(): void {
  const press = waiting?.press;
  waiting = null;
  press?.();
}

const withTick = (act: () => void) => (): void => {
  act();
  // On Android a selection is a buzz of the motor, whatever the phone's own setting.
  void (Platform.OS === 'android' ? performAndroidHapticsAsync(AndroidHaptics.Keyboard_Tap) : selectionAsync());
};

function keyGesture(
  shade: SharedValue<number>,
  onPress: () => void,
  onHold?: () => void,
): GestureType | ComposedGesture {
  const press = withTick(onPress);
  const ifWaiting = (act?: () => void) => (): void => {
    if (waiting?.key !== shade) return;
    waiting = null;
    act?.();
  };
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDuration(LONGEST_TAP_MS)
    .maxDistance(THUMB_SLIP)
    .onTouchesDown(() => {
      settleWaiting();
      shade.set(1);
      if (onHold) waiting = { key: shade, press };
      else press();
    })
    .onStart(ifWaiting(press))
    .onFinalize(() => {
      shade.set(0);
      ifWaiting()();
    });
  if (!onHold) return tap;
  const hold = Gesture.LongPress()
    .runOnJS(true)
    .minDuration(HOLD_MS)
    .onStart(ifWaiting(withTick(onHold)));
  return Gesture.Simultaneous(tap, hold);
}

/** A browser follows a touch with a click, which would land on whatever the key has just opened. */
function stopLateClick(event: GestureResponderEvent): void {
  if (event.cancelable) event.preventDefault();
}

export interface KeySurfaceProps extends ViewProps {
  /** Without it the surface is only drawn. */
  onPress?: () => void;
  onHold?: () => void;
  /** What holding does, for a screen reader's list of actions. */
  holdName?: string;
}

/** Acts on touch-down, or on release where it can be held. Unlike `Pressable`, several can be down at once. */
export function KeySurface({ onPress, onHold, holdName, ...view }: KeySurfaceProps): ReactElement {
  if (!onPress) return <View style={view.style}>{view.children}</View>;
  return <LiveSurface {...view} onPress={onPress} onHold={onHold} holdName={holdName} />;
}

function LiveSurface(props: KeySurfaceProps & { onPress: () => void }): ReactElement {
  const { onPress, onHold, holdName, children, ...view } = props;
  const { colors } = useTheme();
  const shade = useSharedValue(0);
  const shadeStyle = useAnimatedStyle(() => ({ opacity: shade.get() }));
  const gesture = useMemo(() => keyGesture(shade, onPress, onHold), [shade, onPress, onHold]);
  const borderRadius = StyleSheet.flatten(view.style)?.borderRadius;
  return (
    <GestureDetector gesture={gesture} touchAction={onHold ? 'pan-y' : 'none'}>
      <View
        accessible
        role="button"
        onTouchEnd={stopLateClick}
        onAccessibilityTap={onPress}
        accessibilityActions={[...TAP_ACTIONS, ...(onHold ? [{ name: 'hold', label: holdName }] : [])]}
        onAccessibilityAction={({ nativeEvent }) => (nativeEvent.actionName === 'hold' ? onHold?.() : onPress())}
        {...view}
      >
        {children}
        <Animated.View style={[styles.shade, { borderRadius, backgroundColor: colors.pressed }, shadeStyle]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  shade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
