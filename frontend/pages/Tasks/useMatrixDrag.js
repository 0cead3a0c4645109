import { useMemo } from 'react';
import { useAnimatedRef, useSharedValue } from 'react-native-reanimated';

/**
 * Returns the drag state that quadrants and their tasks share on the UI thread: `quadrantRefs` by quadrant id,
 * the `sourceId` of the latest drag, and the `targetId` under the finger, which holds null between drags.
 */
export function useMatrixDrag() {
  const urgentLow = useAnimatedRef();
  const urgentHigh = useAnimatedRef();
  const notUrgentLow = useAnimatedRef();
  const notUrgentHigh = useAnimatedRef();
  const sourceId = useSharedValue(null);
  const targetId = useSharedValue(null);
  return useMemo(
    () => ({ quadrantRefs: { urgentLow, urgentHigh, notUrgentLow, notUrgentHigh }, sourceId, targetId }),
    [urgentLow, urgentHigh, notUrgentLow, notUrgentHigh, sourceId, targetId],
  );
}
