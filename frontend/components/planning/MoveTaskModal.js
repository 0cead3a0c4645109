import { useTranslation } from 'react-i18next';
import { useItem } from '../../context/RecordsContext';
import { getTaskQuadrant } from '../../domain/matrix';
import { ChoiceList } from '../inputs/ChoiceList';
import { BottomSheet } from '../modals/BottomSheet';
import { Text } from '../Text';
import { useMoveTask } from './useMoveTask';
import { useQuadrants } from './useQuadrants';

/** The "Move to" menu. It is visible while taskId names a task. */
export function MoveTaskModal({ taskId, onClose }) {
  const { t } = useTranslation();
  const task = useItem('task', taskId);
  const quadrants = useQuadrants();
  const moveTask = useMoveTask();
  if (!task) return null;

  const options = Object.values(quadrants).map(({ id, name, icon, tone }) => ({
    value: id,
    title: name,
    icon,
    tone,
  }));

  function chooseQuadrant(quadrantId) {
    onClose();
    moveTask(task, quadrantId);
  }

  return (
    <BottomSheet visible onClose={onClose} title={t('matrix.moveTo')}>
      <Text variant="secondary" numberOfLines={2}>
        {t('common.quoted', { text: task.title })}
      </Text>
      <ChoiceList
        label={t('matrix.moveTo')}
        options={options}
        value={getTaskQuadrant(task).id}
        onChange={chooseQuadrant}
      />
    </BottomSheet>
  );
}
