import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { MoveTaskModal } from '../../components/planning/MoveTaskModal';
import { useQuadrants } from '../../components/planning/useQuadrants';
import { Text } from '../../components/Text';
import { useToday } from '../../context/ClockContext';
import { useItems } from '../../context/RecordsContext';
import { groupByQuadrant, listPreviewTasks } from '../../domain/matrix';
import { SPACING } from '../../styles/tokens';
import { Quadrant } from './Quadrant';
import { useMatrixDrag } from './useMatrixDrag';

// Below this window width divided by font scale, half a row cannot hold a word.
const MIN_TWO_COLUMN_WIDTH = 310;

/** The four quadrants: in two columns, or in one when the text is large. onAddRequest receives a quadrant's fields. */
export function Matrix({ onAddRequest }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const tasks = useItems('task');
  const today = useToday();
  const quadrants = useQuadrants();
  const drag = useMatrixDrag();
  const [movingTaskId, setMovingTaskId] = useState(null);
  const tasksByQuadrant = useMemo(() => groupByQuadrant(tasks, today), [tasks, today]);
  const isCompact = width / fontScale >= MIN_TWO_COLUMN_WIDTH;
  const hasTasks = Object.values(tasksByQuadrant).some(({ length }) => length > 0);

  return (
    <>
      <View style={styles.grid}>
        {Object.values(quadrants).map((quadrant) => (
          <Quadrant
            key={quadrant.id}
            quadrant={quadrant}
            shownTasks={listPreviewTasks(tasksByQuadrant[quadrant.id], today)}
            taskCount={tasksByQuadrant[quadrant.id].length}
            isCompact={isCompact}
            drag={drag}
            onAddRequest={onAddRequest}
            onMoveRequest={setMovingTaskId}
          />
        ))}
      </View>
      <Text variant="caption" align="center">
        {t(hasTasks ? 'matrix.dragHint' : 'today.emptyMessage')}
      </Text>
      <MoveTaskModal taskId={movingTaskId} onClose={() => setMovingTaskId(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  // zIndex keeps a dragged task above the content that follows the grid.
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small, zIndex: 1 },
});
