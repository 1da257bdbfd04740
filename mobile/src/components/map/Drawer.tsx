import BottomSheet from '@gorhom/bottom-sheet';
import { createContext, useContext, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { colors, radius, space, spring } from '../../theme';
import { Touchable } from '../ui/Touchable';

const RESTS = ['low', 'middle', 'full'] as const;
export type DrawerRest = (typeof RESTS)[number];

export interface DrawerProps {
  heights: Record<DrawerRest, number>;
  rest: DrawerRest;
  onRest: (rest: DrawerRest) => void;
  /** The drawer is dragged by this, so that its list scrolls at any height, beside the map. */
  header: ReactNode;
  children: ReactNode;
}

type DrawerState = Pick<DrawerProps, 'rest' | 'onRest'> & { handle: ReactNode };
export const DrawerContext = createContext<DrawerState | null>(null);

// The sheet takes its handle as a component, and remounts it whenever that is a new one.
const Handle = (): ReactNode => useContext(DrawerContext)?.handle;
const Background = (): ReactNode => <View style={[StyleSheet.absoluteFill, styles.sheet]} />;

const MOTION = { ...spring, overshootClamping: true };

export function Drawer({
  heights: { low, middle, full },
  rest,
  onRest,
  header,
  children,
}: DrawerProps): ReactNode {
  const { t } = useTranslation();
  const snapPoints = useMemo(() => [low, middle, full], [low, middle, full]);
  const index = RESTS.indexOf(rest);
  // On a short screen, the middle rest is all but the lowest.
  const nextRest = RESTS.find((_, at) => snapPoints[at]! > snapPoints[index]! + 1) ?? 'low';

  // The content is as tall as the rest at or above the drawer, so that a list's end is in sight.
  const position = useSharedValue(index);
  const [reach, setReach] = useState(index);
  useAnimatedReaction(
    () => Math.ceil(position.get() - 0.01),
    above => scheduleOnRN(setReach, above),
  );
  const contentRoom = snapPoints[reach] ?? full;

  const handle = (
    <View style={styles.header}>
      <Touchable
        aria-label={t('common.resizeDrawer')}
        onPress={() => onRest(nextRest)}
        style={styles.grip}>
        <View style={styles.bar} />
      </Touchable>
      {header}
    </View>
  );

  return (
    <DrawerContext value={{ rest, onRest, handle }}>
      <BottomSheet
        index={index}
        snapPoints={snapPoints}
        onChange={settled => onRest(RESTS[settled] ?? rest)}
        animatedIndex={position}
        animateOnMount={false}
        animationConfigs={MOTION}
        enableDynamicSizing={false}
        enableContentPanningGesture={false}
        enableOverDrag={false}
        handleComponent={Handle}
        backgroundComponent={Background}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}>
        {/* The sheet has no height until it is measured, and an unbounded list draws every row. */}
        <View
          style={[styles.content, { maxHeight: contentRoom, marginBottom: full - contentRoom }]}>
          {children}
        </View>
      </BottomSheet>
    </DrawerContext>
  );
}

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: radius.drawer,
    borderTopRightRadius: radius.drawer,
    backgroundColor: colors.sheet,
  },
  header: {
    gap: space.s,
    paddingTop: space.l,
    paddingHorizontal: space.gutter,
    paddingBottom: space.xs,
  },
  grip: {
    position: 'absolute',
    top: 0,
    zIndex: 1,
    alignSelf: 'center',
    alignItems: 'center',
    width: 64,
    paddingTop: space.s,
  },
  bar: { width: 40, height: 4, borderRadius: 2, backgroundColor: colors.hairline },
  content: { flex: 1 },
});
