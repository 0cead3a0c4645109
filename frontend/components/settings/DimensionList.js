import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { saveItem } from '../../domain/changes';
import { useQuestionnaire } from '../../hooks/useQuestionnaire';
import { useRecordWriter } from '../../hooks/useRecordWriter';
import { getDimensionIcon } from '../../styles/icons';
import { Button } from '../Button';
import { ListCard } from '../Card';
import { Switch } from '../inputs/Switch';
import { ListRow } from '../ListRow';
import { Note } from '../Note';
import { ReorderButton } from './ReorderButton';

export function DimensionList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { write } = useRecordWriter();
  const dimensions = useQuestionnaire().map(({ dimension }) => dimension);
  return (
    <>
      <ListCard>
        {dimensions.map((dimension) => (
          <ListRow
            key={dimension.id}
            icon={getDimensionIcon(dimension.id)}
            tone={dimension.enabled ? 'GO' : 'neutral'}
            title={dimension.name}
            aria-label={t('dimensionEditor.edit', { name: dimension.name })}
            onPress={() => navigation.navigate('DimensionEditor', { dimensionId: dimension.id })}
            trailing={
              <Switch
                label={t('dimensionEditor.include', { name: dimension.name })}
                value={dimension.enabled}
                onChange={(enabled) => write([saveItem('dimension', { ...dimension, enabled })])}
              />
            }
          />
        ))}
      </ListCard>
      {!dimensions.some(({ enabled }) => enabled) && <Note text={t('dimensionEditor.noneEnabled')} />}
      <Button
        variant="tonal"
        icon="plus"
        label={t('dimensionEditor.add')}
        onPress={() => navigation.navigate('DimensionEditor')}
      />
      <ReorderButton
        recordType="dimension"
        items={dimensions}
        getTitle={({ name }) => name}
        label={t('reorder.dimensions')}
      />
    </>
  );
}
