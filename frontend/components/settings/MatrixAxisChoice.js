import { useTranslation } from 'react-i18next';
import { useUser } from '../../context/RecordsContext';
import { useRecordWriter } from '../../hooks/useRecordWriter';
import { ChoiceList } from '../inputs/ChoiceList';

const AXIS_ICONS = { energy: 'lightning-bolt-outline', complexity: 'puzzle-outline' };

/** Returns the props of a ChoiceList that sets matrixAxis. */
export function useMatrixAxisChoice() {
  const { t } = useTranslation();
  const { updateUser } = useRecordWriter();
  return {
    label: t('matrixAxis.label'),
    options: Object.entries(AXIS_ICONS).map(([axis, icon]) => ({
      value: axis,
      icon,
      title: t(`matrixAxis.${axis}`),
      subtitle: t(`matrixAxis.${axis}Detail`),
    })),
    value: useUser().matrixAxis,
    onChange: (matrixAxis) => updateUser({ matrixAxis }),
  };
}

export function MatrixAxisChoice() {
  return <ChoiceList {...useMatrixAxisChoice()} />;
}
