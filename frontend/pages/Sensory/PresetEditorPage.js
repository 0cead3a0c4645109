import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { FieldError } from '../../components/inputs/Field';
import { SwitchRow } from '../../components/inputs/Switch';
import { TextField } from '../../components/inputs/TextField';
import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';
import { ConfirmModal } from '../../components/modals/ConfirmModal';
import { useServices } from '../../context/ServicesContext';
import { saveItem } from '../../domain/changes';
import { BUILT_IN_PRESET_ID, createPreset, normalizePreset, validatePreset } from '../../domain/sensory';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { usePresetPreview } from '../../hooks/usePresetPreview';
import { usePresets } from '../../hooks/usePresets';
import { useRecordWriter } from '../../hooks/useRecordWriter';
import { useSensoryEpisode } from '../../hooks/useSensoryEpisode';
import { BrightnessCard } from './BrightnessCard';
import { PresetSample } from './PresetSample';

/** `route.params.presetId` is the preset to edit; without it the page adds one. */
export function PresetEditorPage({ route }) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { write, deleteWithUndo } = useRecordWriter();
  const { activePreset, updateActivePreset } = useSensoryEpisode();
  const presetId = route.params?.presetId;
  const existingPreset = usePresets().presets.find(({ id }) => id === presetId);
  const { values, errors, isDirty, setFields, submit } = useForm(
    () => existingPreset ?? createPreset({ id: createId() }),
    validatePreset,
  );
  const { leavePage, discardModalProps } = useDiscardGuard(isDirty);
  const [isPreviewing, setIsPreviewing] = useState(false);
  usePresetPreview(isPreviewing ? values : null);

  async function savePreset() {
    const preset = normalizePreset(values);
    if (!(await write([saveItem('displayPreset', preset)]))) return;
    if (activePreset?.id === preset.id) updateActivePreset(preset);
    leavePage();
  }

  async function deletePreset() {
    if (await deleteWithUndo('displayPreset', existingPreset, t('sensory.editor.deleted'))) leavePage();
  }

  return (
    <Page
      header={
        <PageHeader
          title={t(presetId ? 'sensory.editor.editTitle' : 'sensory.editor.newTitle')}
          exit="close"
        />
      }
      footer={
        <>
          <FieldError error={errors.name && { key: 'validation.seeAbove' }} />
          <Button label={t('common.save')} onPress={() => submit(savePreset)} />
        </>
      }
    >
      <TextField
        label={t('sensory.editor.name')}
        value={values.name}
        onChangeText={(name) => setFields({ name })}
        error={errors.name}
      />
      <PresetSample preset={values} />
      <BrightnessCard value={values.brightness} onChange={(brightness) => setFields({ brightness })} />
      <ListCard>
        <SwitchRow
          title={t('sensory.editor.lowContrast')}
          value={values.contrast === 'low'}
          onChange={(isLow) => setFields({ contrast: isLow ? 'low' : 'normal' })}
        />
        <SwitchRow
          title={t('sensory.editor.reduceMotion')}
          value={values.reduceMotion}
          onChange={(reduceMotion) => setFields({ reduceMotion })}
        />
        <SwitchRow
          title={t('sensory.editor.mute')}
          value={values.mute}
          onChange={(mute) => setFields({ mute })}
        />
      </ListCard>
      <ListCard>
        <SwitchRow
          title={t('sensory.editor.preview')}
          subtitle={t('sensory.editor.previewHint')}
          value={isPreviewing}
          onChange={setIsPreviewing}
        />
      </ListCard>
      {existingPreset && presetId !== BUILT_IN_PRESET_ID && (
        <Button variant="danger" label={t('sensory.editor.delete')} onPress={deletePreset} />
      )}
      <ConfirmModal {...discardModalProps} />
    </Page>
  );
}
