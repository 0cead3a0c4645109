import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/layout/Page';
import { TabHeader } from '../../components/layout/TabHeader';
import { Note } from '../../components/Note';
import { ReadOnlyNote } from '../../components/subscription/ReadOnlyNote';
import { SyncNotice } from '../../components/SyncNotice';
import { useToday } from '../../context/ClockContext';
import { useHistory, useItems } from '../../context/RecordsContext';
import { useServices } from '../../context/ServicesContext';
import { summarizeProjects } from '../../domain/projects';
import { useSubscription } from '../../hooks/useSubscription';
import { LinkedTasks } from './LinkedTasks';
import { ProjectDetails } from './ProjectDetails';
import { Timeline } from './Timeline';

/** The timeline and its selected project, for a current or former subscriber. */
export function ProjectsOverview() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { createId } = useServices();
  const { canEdit } = useSubscription();
  const today = useToday();
  const projects = useItems('project');
  const miniGoals = useItems('miniGoal');
  const { items: tasks, status } = useHistory('task');
  const [selectedId, setSelectedId] = useState(null);
  const summaries = useMemo(
    () => summarizeProjects({ projects, miniGoals, tasks, today }),
    [projects, miniGoals, tasks, today],
  );
  const selectedSummary = summaries.find(({ project }) => project.id === selectedId) ?? summaries[0];
  const underWayCount = summaries.filter(({ isUnderWay }) => isUnderWay).length;
  const subtitle =
    underWayCount > 0 ? t('projects.underWay', { count: underWayCount }) : t('projects.subtitle');

  function addProject() {
    // Selecting the id first shows the new project as soon as it is saved.
    const projectId = createId();
    setSelectedId(projectId);
    navigation.navigate('ProjectEditor', { projectId });
  }

  const footer = canEdit ? (
    <Button icon="plus" label={t('projects.add')} onPress={addProject} />
  ) : (
    <Button
      variant="tonal"
      label={t('subscription.seePlus')}
      onPress={() => navigation.navigate('Paywall')}
    />
  );

  return (
    <Page isTab header={<TabHeader title={t('tabs.Projects')} subtitle={subtitle} />} footer={footer}>
      <ReadOnlyNote />
      <SyncNotice />
      {status === 'error' && <Note text={t('storage.historyFailed')} />}
      {selectedSummary ? (
        <>
          <Timeline summaries={summaries} selectedSummary={selectedSummary} onSelect={setSelectedId} />
          <ProjectDetails key={selectedSummary.project.id} summary={selectedSummary} />
          <LinkedTasks summary={selectedSummary} />
        </>
      ) : (
        <EmptyState
          icon="chart-timeline"
          title={t('projects.emptyTitle')}
          message={t('projects.emptyMessage')}
        />
      )}
    </Page>
  );
}
