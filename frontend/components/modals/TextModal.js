import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { validateText } from '../../domain/validation';
import { useForm } from '../../hooks/useForm';
import { Button } from '../Button';
import { TextField } from '../inputs/TextField';
import { Text } from '../Text';
import { BottomSheet } from './BottomSheet';

function TextSheet({
  onClose,
  title,
  initialText = '',
  limits,
  requiredKey,
  saveLabel,
  onSave,
  children,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [isSaving, setIsSaving] = useState(false);
  const form = useForm({ text: initialText }, ({ text }) => ({
    text: validateText(text, limits, requiredKey),
  }));

  async function saveText({ text }) {
    setIsSaving(true);
    const isSaved = await onSave(text.trim());
    setIsSaving(false);
    if (isSaved) onClose();
  }

  if (isConfirmingDiscard) {
    const keepEditing = () => setIsConfirmingDiscard(false);
    return (
      <BottomSheet visible onClose={keepEditing} title={t('discard.title')}>
        <Text>{t('discard.message')}</Text>
        <Button variant="inverse" label={t('discard.confirm')} onPress={onClose} />
        <Button variant="neutral" label={t('discard.cancel')} onPress={keepEditing} />
      </BottomSheet>
    );
  }

  return (
    <BottomSheet visible onClose={form.isDirty ? () => setIsConfirmingDiscard(true) : onClose} title={title}>
      <TextField
        autoFocus
        value={form.values.text}
        onChangeText={(text) => form.setFields({ text })}
        onSubmitEditing={fieldProps.multiline ? undefined : () => form.submit(saveText)}
        error={form.errors.text}
        {...fieldProps}
      />
      <Button
        label={saveLabel ?? t('common.save')}
        disabled={isSaving}
        onPress={() => form.submit(saveText)}
      />
      {children}
    </BottomSheet>
  );
}

/** Edits one text. It closes when onSave(trimmedText) resolves with true. Other props go to the TextField. */
export function TextModal({ visible, ...sheetProps }) {
  return visible ? <TextSheet {...sheetProps} /> : null;
}
