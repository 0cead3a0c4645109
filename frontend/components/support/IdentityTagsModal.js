import { useTranslation } from 'react-i18next';
import { IDENTITY_TAGS, listUnmatchedTags } from '../../domain/crisisResources';
import { useRegionSettings } from '../../hooks/useRegionSettings';
import { Button } from '../Button';
import { OptionGroup } from '../inputs/OptionGroup';
import { BottomSheet } from '../modals/BottomSheet';
import { Note } from '../Note';

export function IdentityTagsModal({ visible, onClose }) {
  const { t } = useTranslation();
  const { region, identityTags, updateRegionSettings } = useRegionSettings();
  const options = IDENTITY_TAGS.map((tag) => ({ value: tag, label: t(`support.tags.${tag}`) }));
  options.sort((left, right) => left.label.localeCompare(right.label));
  const unmatchedTags = listUnmatchedTags(region, identityTags);
  const unmatchedLabels = options
    .filter(({ value }) => unmatchedTags.includes(value))
    .map(({ label }) => label);
  return (
    <BottomSheet visible={visible} onClose={onClose} title={t('support.tagsTitle')}>
      <OptionGroup
        isMultiple
        isLabelHidden
        label={t('support.tagsTitle')}
        hint={t('support.tagsHint')}
        options={options}
        value={identityTags}
        onChange={(tags) => updateRegionSettings({ identityTags: tags })}
      />
      {unmatchedLabels.length > 0 && (
        <Note text={t('support.noTagLines', { tags: unmatchedLabels.join(', ') })} />
      )}
      <Button label={t('common.done')} onPress={onClose} />
    </BottomSheet>
  );
}
