import { useRef } from 'react';
import { Checkbox } from '../inputs/Checkbox';

const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_DISTANCE = 20;

// Shared by every row: after the first tap, the next row moves under the finger.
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

/** A Checkbox on which a double tap counts once, so that it neither unticks its task nor ticks the next one. */
export function TaskCheckbox({ onPress, ...checkboxProps }) {
  const isDoubleTap = useRef(false);

  function startPress({ nativeEvent }) {
    isDoubleTap.current = recordTouch(nativeEvent);
  }

  function finishPress() {
    if (!isDoubleTap.current) onPress();
    isDoubleTap.current = false;
  }

  return <Checkbox onPressIn={startPress} onPress={finishPress} {...checkboxProps} />;
}
