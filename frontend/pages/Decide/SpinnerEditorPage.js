import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { FieldError } from '../../components/inputs/Field';
import { TextField } from '../../components/inputs/TextField';
import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';
import { ConfirmModal } from '../../components/modals/ConfirmModal';
import { Note } from '../../components/Note';
import { SectionHeader } from '../../components/SectionHeader';
import { useItem } from '../../context/RecordsContext';
import { useServices } from '../../context/ServicesContext';
import { saveItem } from '../../domain/changes';
import {
  MAX_OPTION_COUNT,
  MIN_OPTION_COUNT,
  createSpinner,
  normalizeSpinner,
  validateSpinner,
} from '../../domain/spinners';
import { hasErrors } from '../../domain/validation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { useRecordWriter } from '../../hooks/useRecordWriter';
import { SPACING } from '../../styles/tokens';

/** `route.params.spinnerId` is the spinner to edit; without it the page adds one. */
export function SpinnerEditorPage({ route }) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { write, deleteWithUndo, setLocalValues } = useRecordWriter();
  const spinnerId = route.params?.spinnerId;
  const storedSpinner = useItem('spinner', spinnerId);
  const { values, errors, isDirty, setFields, submit } = useForm(
    () => storedSpinner ?? createSpinner(createId()),
    validateSpinner,
  );
  const { leavePage, discardModalProps } = useDiscardGuard(isDirty);
  const [addedOptionIndex, setAddedOptionIndex] = useState(null);
  const { options } = values;

  const setOption = (optionIndex, text) =>
    setFields({ options: options.map((option, index) => (index === optionIndex ? text : option)) });
  const removeOption = (optionIndex) =>
    setFields({ options: options.filter((_, index) => index !== optionIndex) });

  function addOption() {
    setAddedOptionIndex(options.length);
    setFields({ options: [...options, ''] });
  }

  async function saveSpinner() {
    if (!(await write([saveItem('spinner', normalizeSpinner(values))]))) return;
    setLocalValues({ selectedSpinnerId: values.id });
    leavePage();
  }

  async function deleteSpinner() {
    if (await deleteWithUndo('spinner', storedSpinner, t('spinner.deleted'))) leavePage();
  }

  return (
    <Page
      header={<PageHeader title={t(spinnerId ? 'spinner.editTitle' : 'spinner.newTitle')} exit="close" />}
      footer={
        <>
          <FieldError error={errors.optionCount ?? (hasErrors(errors) && { key: 'validation.seeAbove' })} />
          <Button label={t('common.save')} onPress={() => submit(saveSpinner)} />
        </>
      }
    >
      <TextField
        label={t('spinner.name')}
        hint={t('spinner.nameHint')}
        value={values.name}
        onChangeText={(name) => setFields({ name })}
        error={errors.name}
        autoFocus={!spinnerId}
      />
      <SectionHeader title={t('spinner.options')} />
      {options.map((option, index) => {
        const label = t('spinner.option', { position: index + 1 });
        return (
          <View key={index} style={styles.optionRow}>
            <TextField
              isLabelHidden
              label={label}
              placeholder={label}
              value={option}
              onChangeText={(text) => setOption(index, text)}
              error={errors[`option:${index}`]}
              autoFocus={index === addedOptionIndex}
              style={styles.optionField}
            />
            {options.length > MIN_OPTION_COUNT && (
              <IconButton
                icon="close"
                variant="plain"
                label={t('spinner.removeOption', { position: index + 1 })}
                onPress={() => removeOption(index)}
                style={styles.remove}
              />
            )}
          </View>
        );
      })}
      {options.length < MAX_OPTION_COUNT ? (
        <Button variant="tonal" icon="plus" label={t('spinner.addOption')} onPress={addOption} />
      ) : (
        <Note text={t('spinner.full', { limit: MAX_OPTION_COUNT })} />
      )}
      {storedSpinner && <Button variant="danger" label={t('spinner.delete')} onPress={deleteSpinner} />}
      <ConfirmModal {...discardModalProps} />
    </Page>
  );
}

const styles = StyleSheet.create({
  optionRow: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.tiny },
  optionField: { flex: 1 },
  remove: { marginTop: SPACING.tiny },
});
