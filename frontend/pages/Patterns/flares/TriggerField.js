import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Field } from '../../../components/inputs/Field';
import { TextField } from '../../../components/inputs/TextField';
import { Text } from '../../../components/Text';
import { useItems } from '../../../context/RecordsContext';
import { countTriggers, dedupeTriggers, suggestTriggers, validateNewTrigger } from '../../../domain/flares';
import { SPACING } from '../../../styles/tokens';

const MAX_SUGGESTION_COUNT = 8;

function TriggerButtons({ names, labelKey, onPress, ...buttonProps }) {
  const { t } = useTranslation();
  if (names.length === 0) return null;
  return (
    <View style={styles.buttons}>
      {names.map((name) => (
        <Button
          key={name}
          isSmall
          label={name}
          aria-label={t(labelKey, { name })}
          onPress={() => onPress(name)}
          style={styles.button}
          {...buttonProps}
        />
      ))}
    </View>
  );
}

/** Edits `triggers` and `typedTrigger`, the text that has not been added yet. onChange receives the changed fields. */
export function TriggerField({ triggers, typedTrigger, onChange, error }) {
  const { t } = useTranslation();
  const flares = useItems('flare');
  const triggerCounts = useMemo(() => countTriggers(flares), [flares]);
  const suggestions = suggestTriggers(triggerCounts, triggers, typedTrigger).slice(0, MAX_SUGGESTION_COUNT);
  const [addError, setAddError] = useState(null);

  function changeFields(fields) {
    setAddError(null);
    onChange(fields);
  }

  function addTrigger(text) {
    const newError = validateNewTrigger(triggers, text);
    if (newError) setAddError(newError);
    else changeFields({ triggers: dedupeTriggers([...triggers, text]), typedTrigger: '' });
  }

  return (
    <Field label={t('flares.editor.triggers')}>
      <TriggerButtons
        names={triggers}
        labelKey="flares.editor.removeTrigger"
        variant="tonal"
        tone="Stop"
        icon="close"
        onPress={(name) => changeFields({ triggers: triggers.filter((trigger) => trigger !== name) })}
      />
      <View style={styles.input}>
        <TextField
          isLabelHidden
          label={t('flares.editor.triggers')}
          placeholder={t('flares.editor.triggersHint')}
          value={typedTrigger}
          onChangeText={(text) => changeFields({ typedTrigger: text })}
          onSubmitEditing={() => addTrigger(typedTrigger)}
          submitBehavior="submit"
          returnKeyType="done"
          error={addError ?? error}
          style={styles.textField}
        />
        <Button
          variant="neutral"
          label={t('common.add')}
          aria-label={t('flares.editor.addTyped')}
          disabled={typedTrigger.trim() === ''}
          onPress={() => addTrigger(typedTrigger)}
        />
      </View>
      {suggestions.length > 0 && <Text variant="secondary">{t('flares.editor.suggestions')}</Text>}
      <TriggerButtons
        names={suggestions}
        labelKey="flares.editor.addTrigger"
        variant="neutral"
        icon="plus"
        onPress={addTrigger}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  button: { maxWidth: '100%' },
  input: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.small },
  textField: { flex: 1 },
});
