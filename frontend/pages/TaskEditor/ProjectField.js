import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerField } from '../../components/inputs/PickerField';
import { ChoiceModal } from '../../components/modals/ChoiceModal';
import { useItems } from '../../context/RecordsContext';
import { sortByField } from '../../domain/sorting';
import { useSubscription } from '../../hooks/useSubscription';

const NO_PROJECT = '';

/** Picks a projectId or null. Without a current subscription it only shows a link that exists. */
export function ProjectField({ value, onChange }) {
  const { t } = useTranslation();
  const { canEdit } = useSubscription();
  const projects = useItems('project');
  const [isPicking, setIsPicking] = useState(false);
  const linkedProject = projects.find(({ id }) => id === value);
  if (projects.length === 0 || (!canEdit && !linkedProject)) return null;

  const options = [
    { value: NO_PROJECT, title: t('projects.noProject') },
    ...sortByField(projects, 'end')
      .reverse()
      .map(({ id, title }) => ({ value: id, title })),
  ];

  return (
    <>
      <PickerField
        label={t('projects.field')}
        icon="chart-timeline"
        valueText={linkedProject?.title}
        disabled={!canEdit}
        onPress={() => setIsPicking(true)}
      />
      <ChoiceModal
        visible={isPicking}
        onClose={() => setIsPicking(false)}
        title={t('projects.field')}
        options={options}
        value={linkedProject?.id ?? NO_PROJECT}
        onChange={(projectId) => onChange(projectId === NO_PROJECT ? null : projectId)}
      />
    </>
  );
}
