import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { ChoiceModal } from '../../components/modals/ChoiceModal';
import { SectionHeader } from '../../components/SectionHeader';
import { PRESET_ICON } from '../../components/sensory/presetIcon';
import { usePresets } from '../../hooks/usePresets';
import { useRecordWriter } from '../../hooks/useRecordWriter';
import { useSensoryEpisode } from '../../hooks/useSensoryEpisode';
import { describePreset } from './describePreset';

export function PresetList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { setLocalValues } = useRecordWriter();
  const { presets, defaultPreset } = usePresets();
  const { activePreset, startEpisode, updateActivePreset } = useSensoryEpisode();
  const [isChoosingDefault, setIsChoosingDefault] = useState(false);

  function applyPreset(preset) {
    if (activePreset) updateActivePreset(preset);
    startEpisode(preset);
  }

  return (
    <>
      <SectionHeader
        title={t('sensory.presets.title')}
        action={{ label: t('sensory.presets.add'), onPress: () => navigation.navigate('PresetEditor') }}
      />
      <ListCard>
        {presets.map((preset) => (
          <ListRow
            key={preset.id}
            title={preset.name}
            subtitle={describePreset(preset, t)}
            accessibilityHint={t('sensory.editor.editTitle')}
            onPress={() => navigation.navigate('PresetEditor', { presetId: preset.id })}
            trailing={
              preset.id === activePreset?.id ? (
                <Chip icon="check" tone="Stop" label={t('sensory.presets.applied')} />
              ) : (
                <Button
                  isSmall
                  variant="tonal"
                  tone="Stop"
                  label={t('sensory.presets.apply')}
                  aria-label={t('sensory.presets.applyLabel', { name: preset.name })}
                  onPress={() => applyPreset(preset)}
                />
              )
            }
          />
        ))}
      </ListCard>
      {presets.length > 1 && (
        <ListCard>
          <ListRow
            icon={PRESET_ICON}
            tone="Stop"
            title={t('sensory.presets.default')}
            subtitle={t('sensory.yourPreset', { name: defaultPreset.name })}
            onPress={() => setIsChoosingDefault(true)}
          />
        </ListCard>
      )}
      <ChoiceModal
        visible={isChoosingDefault}
        onClose={() => setIsChoosingDefault(false)}
        title={t('sensory.presets.default')}
        options={presets.map((preset) => ({
          value: preset.id,
          title: preset.name,
          subtitle: describePreset(preset, t),
        }))}
        value={defaultPreset.id}
        onChange={(defaultPresetId) => setLocalValues({ defaultPresetId })}
      />
    </>
  );
}
