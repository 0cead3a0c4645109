import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  measure,
  useAnimatedRef,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { TaskCard } from '../../components/planning/TaskCard';
import { useMoveTask } from '../../components/planning/useMoveTask';
import { useTheme } from '../../context/ThemeContext';
import { useHaptics } from '../../hooks/useHaptics';
import { MOTION_DURATION_MS, RADIUS } from '../../styles/tokens';

const DRAG_DELAY_MS = 300;
// Shorter than DRAG_DELAY_MS: the long press must fire before the drag takes the touch, and it suppresses the tap.
const LONG_PRESS_DELAY_MS = 250;
const MIN_DRAG_DISTANCE = 10;

/** Returns each quadrant's frame relative to the touch, so that a translation is a point in the same coordinates. */
function measureQuadrants(quadrantRefs, slotRef, touch) {
  'worklet';
  const slot = measure(slotRef);
  return Object.keys(quadrantRefs).map((id) => {
    const { pageX, pageY, width, height } = measure(quadrantRefs[id]);
    return { id, x: pageX - slot.pageX - touch.x, y: pageY - slot.pageY - touch.y, width, height };
  });
}

function findQuadrantId(frames, { translationX, translationY }) {
  'worklet';
  const frame = frames.find(
    ({ x, y, width, height }) =>
      translationX >= x && translationX <= x + width && translationY >= y && translationY <= y + height,
  );
  return frame ? frame.id : null;
}

/** A TaskCard that a long press lifts. A drop on another quadrant moves it, and a release in place calls onMoveRequest. */
export const DraggableTask = memo(function DraggableTask({
  task,
  quadrantId,
  outlineColor,
  isCompact,
  drag,
  onMoveRequest,
}) {
  const { colors, reduceMotion } = useTheme();
  const moveTask = useMoveTask();
  const playTap = useHaptics();
  const slotRef = useAnimatedRef();
  const frames = useSharedValue([]);
  const isLifted = useSharedValue(false);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const { quadrantRefs, sourceId, targetId } = drag;
  const longPressProps = useMemo(
    () => ({ onLongPress: playTap, delayLongPress: LONG_PRESS_DELAY_MS }),
    [playTap],
  );

  async function finishDrag(dropQuadrantId, isStationary) {
    if (isStationary) onMoveRequest(task.id);
    else if (dropQuadrantId) await moveTask(task, dropQuadrantId);
    const timing = { duration: reduceMotion ? 0 : MOTION_DURATION_MS };
    offsetX.set(withTiming(0, timing));
    offsetY.set(withTiming(0, timing));
    isLifted.set(false);
  }

  const gesture = Gesture.Pan()
    .withTestId(`drag-${task.id}`)
    .activateAfterLongPress(DRAG_DELAY_MS)
    .onStart((event) => {
      frames.set(measureQuadrants(quadrantRefs, slotRef, event));
      sourceId.set(quadrantId);
      isLifted.set(true);
    })
    .onUpdate((event) => {
      offsetX.set(event.translationX);
      offsetY.set(event.translationY);
      targetId.set(findQuadrantId(frames.get(), event));
    })
    .onEnd((event, isReleased) => {
      const dropQuadrantId = isReleased ? findQuadrantId(frames.get(), event) : null;
      const isStationary =
        isReleased && Math.hypot(event.translationX, event.translationY) < MIN_DRAG_DISTANCE;
      targetId.set(null);
      scheduleOnRN(finishDrag, dropQuadrantId, isStationary);
    });

  const slotStyle = useAnimatedStyle(() => ({ zIndex: isLifted.get() ? 1 : 0 }));
  const liftedStyle = useAnimatedStyle(() => ({ opacity: isLifted.get() ? 1 : 0 }));
  const cardStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { rotate: isLifted.get() && !reduceMotion ? '-3deg' : '0deg' },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View ref={slotRef} collapsable={false} testID={`slot-${quadrantId}`} style={slotStyle}>
        <Animated.View style={[styles.layer, styles.outline, { borderColor: outlineColor }, liftedStyle]} />
        <Animated.View style={cardStyle}>
          <Animated.View style={[styles.layer, { boxShadow: `0 6px 16px ${colors.shadow}` }, liftedStyle]} />
          <TaskCard
            task={task}
            isCompact={isCompact}
            onMoveRequest={onMoveRequest}
            longPressProps={longPressProps}
          />
        </Animated.View>
      </Animated.View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, borderRadius: RADIUS.tile, pointerEvents: 'none' },
  outline: { borderWidth: 1.5, borderStyle: 'dashed' },
});
