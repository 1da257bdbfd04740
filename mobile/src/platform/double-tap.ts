import type { GestureResponderEvent } from 'react-native';

type PressHandler = (event: GestureResponderEvent) => unknown;

/** What a browser adds to a press. */
interface Click {
  pointerType?: string;
  detail?: number;
}

const DOUBLE_TAP_MS = 400;
/** About half a row, so that a quick tap on the next row counts. */
const SAME_SPOT = 24;

let last: { x: number; y: number; at: number; repeater?: string } | undefined;

function counts(event: GestureResponderEvent | undefined, repeater?: string): boolean {
  // A press by a screen reader or a keyboard has no spot.
  if (!event?.nativeEvent.pageY) {
    return true;
  }
  const { pageX: x, pageY: y, timestamp: at = event.timeStamp } = event.nativeEvent;
  const { pointerType, detail: clicks = 1 } = event.nativeEvent as Click;
  // The system counts a mouse's clicks, at the speed that its user has set.
  const isSecond =
    pointerType === 'mouse'
      ? clicks > 1
      : last && at - last.at < DOUBLE_TAP_MS && Math.hypot(x - last.x, y - last.y) < SAME_SPOT;
  if (isSecond && !(repeater && repeater === last?.repeater)) {
    return false;
  }
  last = { x, y, at, repeater };
  return true;
}

/**
 * Drops the second tap of a double tap, whichever control it lands on: by then another row or
 * screen is often under the finger. A control that counts its own quick taps gives a `repeater` id.
 */
export function singleTap(
  onPress: PressHandler,
  repeater?: string,
): (event?: GestureResponderEvent) => unknown {
  return event => counts(event, repeater) && onPress(event!);
}
