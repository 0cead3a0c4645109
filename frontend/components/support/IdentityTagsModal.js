import { useTranslation } from 'react-i18next';
import { IDENTITY_TAGS } from '../../domain/crisisResources';
import { useRegionSettings } from '../../hooks/useRegionSettings';
import { Button } from '../Button';
import { OptionGroup } from '../inputs/OptionGroup';
import { BottomSheet } from '../modals/BottomSheet';

export function IdentityTagsModal({ visible, onClose }) {
  const { t } = useTranslation();
  const { identityTags, updateRegionSettings } = useRegionSettings();
  return (
    <BottomSheet visible={visible} onClose={onClose} title={t('support.tagsTitle')}>
      <OptionGroup
        isMultiple
        isLabelHidden
        label={t('support.tagsTitle')}
        hint={t('support.tagsHint')}
        options={IDENTITY_TAGS.map((tag) => ({ value: tag, label: t(`support.tags.${tag}`) }))}
        value={identityTags}
        onChange={(tags) => updateRegionSettings({ identityTags: tags })}
      />
      <Button label={t('common.done')} onPress={onClose} />
    </BottomSheet>
  );
}
