import { useTranslation } from 'react-i18next';
import { REGIONS } from '../../domain/crisisResources';
import { useRegionSettings } from '../../hooks/useRegionSettings';
import { ChoiceModal } from '../modals/ChoiceModal';

export function getRegionName(region, t) {
  return t(REGIONS.includes(region) ? `support.regions.${region}` : 'support.otherRegion');
}

export function RegionModal({ visible, onClose }) {
  const { t } = useTranslation();
  const { region, updateRegionSettings } = useRegionSettings();
  const namedOptions = REGIONS.map((code) => ({ value: code, title: getRegionName(code, t) }));
  namedOptions.sort((left, right) => left.title.localeCompare(right.title));
  return (
    <ChoiceModal
      visible={visible}
      onClose={onClose}
      title={t('support.regionTitle')}
      options={[...namedOptions, { value: '', title: t('support.otherRegion') }]}
      value={REGIONS.includes(region) ? region : ''}
      onChange={(code) => updateRegionSettings({ region: code })}
    />
  );
}
