import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { Collapsible } from '../../components/Collapsible';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { TaskCheckbox } from '../../components/tasks/TaskCheckbox';
import { Text } from '../../components/Text';
import { useToday } from '../../context/ClockContext';
import { isWithinProject, saveMiniGoal } from '../../domain/projects';
import { useHaptics } from '../../hooks/useHaptics';
import { useRecordWriter } from '../../hooks/useRecordWriter';
import { useSubscription } from '../../hooks/useSubscription';
import { SPACING } from '../../styles/tokens';
import { describeDates, formatProjectDate } from './describeProject';

function MiniGoalRow({ miniGoal, project }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canEdit } = useSubscription();
  const { write, writeWithUndo } = useRecordWriter();
  const playTap = useHaptics();
  const { id, title, due, done } = miniGoal;
  const date = formatProjectDate(due, useToday());
  const openEditor = () => navigation.navigate('MiniGoalEditor', { projectId: project.id, miniGoalId: id });

  function toggleMiniGoal() {
    const changes = [saveMiniGoal({ ...miniGoal, done: !done })];
    if (done) return write(changes);
    playTap();
    const message = t('projects.miniGoalReached', { title });
    return writeWithUndo({ changes, undoChanges: [saveMiniGoal(miniGoal)], message });
  }

  return (
    <ListRow
      leading={<TaskCheckbox label={title} isChecked={done} disabled={!canEdit} onPress={toggleMiniGoal} />}
      title={title}
      titleLineCount={4}
      subtitle={done || isWithinProject(due, project) ? date : t('projects.outsideDates', { date })}
      onPress={canEdit ? openEditor : undefined}
    />
  );
}

function MiniGoalList({ miniGoals, project }) {
  return (
    <ListCard>
      {miniGoals.map((miniGoal) => (
        <MiniGoalRow key={miniGoal.id} miniGoal={miniGoal} project={project} />
      ))}
    </ListCard>
  );
}

/** A project's dates and mini-goals, which are also the timeline's text equivalent. */
export function ProjectDetails({ summary: { project, miniGoals } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canEdit } = useSubscription();
  const today = useToday();
  const reachedMiniGoals = miniGoals.filter(({ done }) => done);
  const openMiniGoals = miniGoals.filter(({ done }) => !done);
  const editAction = {
    label: t('projects.edit'),
    onPress: () => navigation.navigate('ProjectEditor', { projectId: project.id }),
  };

  return (
    <>
      <SectionHeader title={project.title} action={canEdit && editAction} />
      <Text variant="secondary" style={styles.dates}>
        {describeDates(project, today, t)}
      </Text>
      {reachedMiniGoals.length > 0 && (
        <Collapsible icon="check-circle" title={t('projects.reached', { count: reachedMiniGoals.length })}>
          <MiniGoalList miniGoals={reachedMiniGoals} project={project} />
        </Collapsible>
      )}
      {openMiniGoals.length > 0 && <MiniGoalList miniGoals={openMiniGoals} project={project} />}
      {canEdit && miniGoals.length === 0 && <Text variant="secondary">{t('projects.noMiniGoals')}</Text>}
      {canEdit && (
        <Button
          variant="tonal"
          isSmall
          icon="rhombus-outline"
          label={t('projects.addMiniGoal')}
          onPress={() => navigation.navigate('MiniGoalEditor', { projectId: project.id })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dates: { marginTop: -SPACING.small, pointerEvents: 'none' },
});
