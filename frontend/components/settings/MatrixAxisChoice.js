import { useTranslation } from 'react-i18next';
import { useUser } from '../../context/RecordsContext';
import { useRecordWriter } from '../../hooks/useRecordWriter';
import { ChoiceList } from '../inputs/ChoiceList';

const AXIS_ICONS = { energy: 'lightning-bolt-outline', complexity: 'puzzle-outline' };

export function MatrixAxisChoice() {
  const { t } = useTranslation();
  const { updateUser } = useRecordWriter();
  const options = Object.entries(AXIS_ICONS).map(([axis, icon]) => ({
    value: axis,
    icon,
    title: t(`matrixAxis.${axis}`),
    subtitle: t(`matrixAxis.${axis}Detail`),
  }));
  return (
    <ChoiceList
      label={t('matrixAxis.label')}
      options={options}
      value={useUser().matrixAxis}
      onChange={(matrixAxis) => updateUser({ matrixAxis })}
    />
  );
}
