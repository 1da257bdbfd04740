import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { colors, radius, space } from '../../theme';
import { Icon, type IconName } from './Icon';

interface SwipeToDeleteProps {
  /** Told of a swipe, whose end would otherwise count as a tap. */
  children: (swiping: boolean) => ReactNode;
  /** The row slides back when this settles. A button must offer the same. */
  onDelete: () => Promise<unknown>;
  icon?: IconName;
}

function renderBin(icon: IconName): ReactNode {
  return (
    <View style={styles.bin}>
      <Icon name={icon} color="onShell" size={26} />
    </View>
  );
}

export function SwipeToDelete({
  children,
  onDelete,
  icon = 'trash-can-outline',
}: SwipeToDeleteProps): ReactNode {
  const row = useRef<SwipeableMethods>(null);
  const [swiping, setSwiping] = useState(false);
  return (
    <Swipeable
      onSwipeableOpenStartDrag={() => setSwiping(true)}
      onSwipeableClose={() => setSwiping(false)}
      ref={row}
      overshootRight={false}
      renderRightActions={() => renderBin(icon)}
      onSwipeableWillOpen={() => onDelete().finally(() => row.current?.close())}>
      {children(swiping)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  bin: {
    width: 80,
    margin: 1,
    marginLeft: space.s,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.danger,
  },
});
