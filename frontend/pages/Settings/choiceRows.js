// Rows that show a setting's value and change it in a sheet.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { ChoiceModal } from '../../components/modals/ChoiceModal';
import { useMatrixAxisChoice } from '../../components/settings/MatrixAxisChoice';
import { IdentityTagsModal } from '../../components/support/IdentityTagsModal';
import { RegionModal, getRegionName } from '../../components/support/RegionModal';
import { useDeviceValue } from '../../context/DeviceValuesContext';
import { IDENTITY_TAGS } from '../../domain/crisisResources';
import { useRecordWriter } from '../../hooks/useRecordWriter';
import { useRegionSettings } from '../../hooks/useRegionSettings';

const APPEARANCE_ICONS = { system: 'cellphone', light: 'white-balance-sunny', dark: 'weather-night' };

function ModalRow({ Modal, modalProps, ...rowProps }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow onPress={() => setIsOpen(true)} {...rowProps} />
      <Modal visible={isOpen} onClose={() => setIsOpen(false)} {...modalProps} />
    </>
  );
}

function ChoiceRow({ icon, label, options, value, onChange }) {
  const subtitle = options.find((option) => option.value === value)?.title;
  return (
    <ModalRow
      icon={icon}
      title={label}
      subtitle={subtitle}
      Modal={ChoiceModal}
      modalProps={{ title: label, options, value, onChange }}
    />
  );
}

export function MatrixAxisRow() {
  return <ChoiceRow icon="view-grid-outline" {...useMatrixAxisChoice()} />;
}

export function AppearanceRow() {
  const { t } = useTranslation();
  const { setDeviceValues } = useRecordWriter();
  const options = Object.entries(APPEARANCE_ICONS).map(([value, icon]) => ({
    value,
    icon,
    title: t(`settings.appearance.${value}`),
  }));
  return (
    <ChoiceRow
      icon="theme-light-dark"
      label={t('settings.appearance.title')}
      options={options}
      value={useDeviceValue('appearance') ?? 'system'}
      onChange={(appearance) => setDeviceValues({ appearance })}
    />
  );
}

export function RegionRow() {
  const { t } = useTranslation();
  const { region } = useRegionSettings();
  return (
    <ModalRow
      icon="earth"
      tone="Stop"
      title={t('settings.region')}
      subtitle={getRegionName(region, t)}
      Modal={RegionModal}
    />
  );
}

export function IdentityTagsRow() {
  const { t } = useTranslation();
  const { identityTags } = useRegionSettings();
  const tagNames = IDENTITY_TAGS.filter((tag) => identityTags.includes(tag)).map((tag) =>
    t(`support.tags.${tag}`),
  );
  return (
    <ModalRow
      icon="account-group-outline"
      tone="Stop"
      title={t('support.tagsTitle')}
      subtitle={tagNames.join(', ') || t('settings.noTags')}
      Modal={IdentityTagsModal}
    />
  );
}
