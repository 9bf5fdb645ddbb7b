import { useMemo, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { exampleById } from '../../content/examples';
import { replay } from '../../content/replay';
import { CalculatorPicture } from '../calculator/CalculatorPicture';
import { layoutFor, SMALL_PHONE } from '../calculator/layout';
import type { ScreenProps } from '../navigation/routes';
import { Screen, space, useLocale } from '../ui';
import { AnswerCard } from './AnswerCard';
import { FormulaCard } from './FormulaCard';
import { Player } from './Player';
import { ProblemCard } from './ProblemCard';
import { StoreButton } from './StoreButton';
import { usePlayback } from './usePlayback';

/** The height that the title takes, and on a phone the chips and caption too, so that all are in view together. */
const AROUND_PINNED = 76;
const AROUND_IN_PLAYER = 248;
/** The width of the margins and controls beside the picture on a phone. */
const BESIDE_IN_PLAYER = 128;

function usePictureRoom(): { pinned: boolean; cramped: boolean; width: number } {
  const frame = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const pinned = layoutFor(frame.width, frame.height).sideBySide;
  const height = frame.height - insets.top - insets.bottom - (pinned ? AROUND_PINNED : AROUND_IN_PLAYER);
  const widest = pinned ? frame.width * 0.42 : frame.width - BESIDE_IN_PLAYER;
  const cramped = !pinned || frame.height < SMALL_PHONE.height;
  return { pinned, cramped, width: Math.floor(Math.min(widest, (height * SMALL_PHONE.width) / SMALL_PHONE.height)) };
}

export function ExampleScreen({ route }: ScreenProps<'Example'>): ReactElement {
  const example = exampleById(route.params.id);
  const locale = useLocale();
  const { pinned, cramped, width } = usePictureRoom();
  const page = useRef<ScrollView>(null);
  const playerTop = useRef(0);
  const frames = useMemo(() => replay(example, locale), [example, locale]);
  const playback = usePlayback(frames, () => {
    if (cramped) page.current?.scrollTo({ y: playerTop.current });
  });

  const { shown, keyId } = frames[playback.step];
  const picture = <CalculatorPicture state={shown} ringedKey={keyId} width={width} />;
  const storeButton = <StoreButton example={example} />;
  return (
    <Screen wide scroll={false} title={example.title[locale]} actions={pinned && storeButton}>
      <View style={styles.columns}>
        {pinned && <View style={styles.pinned}>{picture}</View>}
        <ScrollView ref={page} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.cards}>
          <ProblemCard example={example} />
          <Player
            playback={playback}
            cramped={cramped}
            picture={!pinned && picture}
            onLayout={({ nativeEvent }) => (playerTop.current = nativeEvent.layout.y)}
          />
          <AnswerCard example={example} solved={frames[frames.length - 1].state} />
          {!pinned && storeButton}
          <FormulaCard example={example} />
        </ScrollView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  pinned: { paddingLeft: space.md },
  cards: { gap: space.md, paddingHorizontal: space.md, paddingBottom: space.xl },
});
