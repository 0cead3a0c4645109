import { useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_DISTANCE = 20;

// Shared by every control: after the first tap, another control can move under the finger.
let previousTouch = null;

/** Records touch, and tells whether it is the second of a double tap. */
function recordTouch({ pageX, pageY, timestamp }) {
  const isDoubleTap =
    previousTouch !== null &&
    timestamp - previousTouch.timestamp < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(pageX - previousTouch.pageX, pageY - previousTouch.pageY) < DOUBLE_TAP_DISTANCE;
  previousTouch = { pageX, pageY, timestamp };
  return isDoubleTap;
}

/** Returns the press props of a control that calls onPress, except for the second tap of a double tap. */
export function useSingleTap(onPress) {
  const isDoubleTap = useRef(false);
  return {
    onPressIn({ nativeEvent }) {
      isDoubleTap.current = recordTouch(nativeEvent);
    },
    onPress() {
      if (!isDoubleTap.current) onPress();
      isDoubleTap.current = false;
    },
  };
}
