import { useTranslation } from 'react-i18next';
import { ZONES } from '../../domain/zone';
import { ZONE_ICONS } from '../../styles/icons';
import { ChoiceModal } from './ChoiceModal';

export function ZonePickerModal(choiceProps) {
  const { t } = useTranslation();
  const options = ZONES.map((zone) => ({
    value: zone,
    title: t(`zones.${zone}`),
    subtitle: t(`zonePicker.${zone}`),
    icon: ZONE_ICONS[zone],
    tone: zone,
  }));
  return <ChoiceModal title={t('zonePicker.title')} options={options} {...choiceProps} />;
}
