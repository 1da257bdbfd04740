import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { IconButton } from '../../../../components/ui/IconButton';
import { size } from '../../../../theme';

interface DragHandleProps {
  label: string;
  /** Whether the buttons that a tap brings up are showing. */
  expanded: boolean;
  onTap: () => void;
  onLift: () => void;
  onDrag: (travel: number) => void;
  onDrop: (cancelled: boolean) => void;
}

// Less than a list needs to start scrolling, so that the handle wins.
const LIFT_DISTANCE = 4;

export function DragHandle({
  label,
  expanded,
  onTap,
  onLift,
  onDrag,
  onDrop,
}: DragHandleProps): ReactNode {
  const touch = useRef({ startY: 0, dragged: false });
  // Measured on the screen, since the handle itself scrolls away under the finger.
  const pan = usePanGesture({
    disableReanimated: true,
    activeOffsetY: [-LIFT_DISTANCE, LIFT_DISTANCE],
    activeCursor: 'grabbing',
    onBegin: ({ absoluteY }) => {
      touch.current = { startY: absoluteY, dragged: false };
    },
    onActivate: () => {
      touch.current.dragged = true;
      onLift();
    },
    onUpdate: ({ absoluteY }) => onDrag(absoluteY - touch.current.startY),
    onDeactivate: ({ canceled }) => {
      onDrop(canceled);
      // A mouse clicks at the end of a drag too.
      setTimeout(() => (touch.current.dragged = false));
    },
  });

  // The list may let go of this row in mid-drag, when another phone's edit shortens it.
  const abandon = useEffectEvent(() => touch.current.dragged && onDrop(true));
  useEffect(() => () => void abandon(), []);

  return (
    <GestureDetector gesture={pan}>
      <View style={styles.zone}>
        <IconButton
          icon="drag-horizontal-variant"
          color="muted"
          label={label}
          aria-expanded={expanded}
          onPress={() => touch.current.dragged || onTap()}
          style={styles.button}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  zone: { alignSelf: 'stretch' },
  button: { flexGrow: 1, width: size.field + 2 },
});
