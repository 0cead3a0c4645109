import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { FieldError } from '../../components/inputs/Field';
import { useLocalValue } from '../../context/RecordsContext';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { classifyMessage, createMessageChange } from '../../domain/companion';
import { useRecordWriter } from '../../hooks/useRecordWriter';
import { BUTTON_HEIGHT, SPACING, TYPOGRAPHY } from '../../styles/tokens';

// Far above the message limit, so that long text gets an explanation, and far below a storage value's limit.
const MAX_DRAFT_LENGTH = 20_000;

/** The message field. Its draft stays on this phone until it is sent, and stays visible when access ends. */
export function Composer({ access, onSend, onCrisis }) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { clock, createId } = useServices();
  const { write, setLocalValues } = useRecordWriter();
  const draft = useLocalValue('companionDraft') ?? '';
  const [error, setError] = useState(null);
  const [isSaving, setIsSaving] = useState(false);
  if (access !== 'ready' && !draft) return null;

  function changeDraft(text) {
    setError(null);
    setLocalValues({ companionDraft: text });
  }

  async function submitDraft() {
    const verdict = classifyMessage(draft, access);
    setError(verdict.error);
    if (verdict.action === 'support') onCrisis();
    if (verdict.action !== 'send') return;

    const change = createMessageChange({ uniqueId: createId(), text: draft, now: clock.now() });
    setIsSaving(true);
    const isSaved = await write([change]);
    setIsSaving(false);
    if (!isSaved) return;
    changeDraft('');
    onSend({ id: change.id, text: change.data.text });
  }

  const inputColors = {
    color: colors.text,
    backgroundColor: colors.surface,
    borderColor: error ? colors.error : colors.outline,
  };
  return (
    <>
      <FieldError error={error} />
      <View style={styles.row}>
        <TextInput
          multiline
          aria-label={t('companion.inputLabel')}
          placeholder={t('companion.placeholder')}
          placeholderTextColor={colors.textSecondary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxLength={MAX_DRAFT_LENGTH}
          value={draft}
          onChangeText={changeDraft}
          style={[styles.input, inputColors]}
        />
        <IconButton
          icon="arrow-up"
          variant="plain"
          label={t('companion.send')}
          color={colors.onPrimary}
          disabled={isSaving || draft.trim() === ''}
          onPress={submitDraft}
          style={[styles.send, { backgroundColor: colors.primary }]}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.small },
  input: {
    ...TYPOGRAPHY.body,
    flex: 1,
    minHeight: BUTTON_HEIGHT,
    maxHeight: 140,
    paddingHorizontal: SPACING.card,
    paddingTop: 14,
    paddingBottom: 14,
    borderWidth: 1,
    borderRadius: BUTTON_HEIGHT / 2,
  },
  send: { width: BUTTON_HEIGHT, height: BUTTON_HEIGHT },
});
