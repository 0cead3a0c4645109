import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Field } from '../../components/inputs/Field';
import { TextField } from '../../components/inputs/TextField';
import { MAX_STEP_COUNT, moveStepUp, updateStep, validateStep } from '../../domain/steps';
import { BUTTON_HEIGHT } from '../../styles/tokens';

/** Adds, edits, reorders and removes a task's steps. */
export function StepFields({ steps, onChange }) {
  const { t } = useTranslation();
  const [addedIndex, setAddedIndex] = useState(null);

  function addStep() {
    setAddedIndex(steps.length);
    onChange([...steps, { text: '', done: false }]);
  }

  return (
    <Card>
      <Field label={t('taskEditor.steps')} hint={steps.length === 0 && t('taskEditor.stepsHint')}>
        {steps.map((step, index) => (
          <View key={index} style={styles.row}>
            <TextField
              isLabelHidden
              label={t('taskEditor.step', { position: index + 1 })}
              placeholder={t('taskEditor.step', { position: index + 1 })}
              value={step.text}
              onChangeText={(text) => onChange(updateStep(steps, index, { text }))}
              error={validateStep(step)}
              autoFocus={index === addedIndex}
              style={styles.text}
            />
            {steps.length > 1 && (
              <IconButton
                icon="arrow-up"
                variant="plain"
                label={t('taskEditor.moveStepUp', { position: index + 1 })}
                disabled={index === 0}
                onPress={() => onChange(moveStepUp(steps, index))}
                style={styles.button}
              />
            )}
            <IconButton
              icon="close"
              variant="plain"
              label={t('taskEditor.removeStep', { position: index + 1 })}
              onPress={() => onChange(steps.filter((_, otherIndex) => otherIndex !== index))}
              style={styles.button}
            />
          </View>
        ))}
      </Field>
      {steps.length < MAX_STEP_COUNT && (
        <Button variant="tonal" isSmall icon="plus" label={t('taskEditor.addStep')} onPress={addStep} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  text: { flex: 1 },
  button: { height: BUTTON_HEIGHT },
});
