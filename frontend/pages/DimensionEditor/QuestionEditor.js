import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FieldError } from '../../components/inputs/Field';
import { OptionGroup } from '../../components/inputs/OptionGroup';
import { SwitchRow } from '../../components/inputs/Switch';
import { TextField } from '../../components/inputs/TextField';
import { formatThresholds } from '../../domain/dimensionForm';
import { STRAINED_ON_NO, STRAINED_ON_YES } from '../../domain/dimensions';
import { SPACING } from '../../styles/tokens';

const KINDS = ['scale3', 'yesno', 'number'];
const WEIGHTS = [1, 2, 3];
const THRESHOLDS_BY_ANSWER = { no: formatThresholds(STRAINED_ON_NO), yes: formatThresholds(STRAINED_ON_YES) };
const BLANK_THRESHOLDS = { caution: '', stop: '' };

function ThresholdFields({ question: { kind, thresholds }, error, onChange }) {
  const { t } = useTranslation();
  if (kind !== 'number') {
    return (
      <OptionGroup
        label={t('dimensionEditor.strainedAnswer')}
        options={['yes', 'no'].map((answer) => ({ value: answer, label: t(`checkIn.answers.${answer}`) }))}
        value={thresholds.stop === THRESHOLDS_BY_ANSWER.yes.stop ? 'yes' : 'no'}
        onChange={(answer) => onChange(THRESHOLDS_BY_ANSWER[answer])}
      />
    );
  }
  return (
    <>
      <View style={styles.thresholds}>
        {['caution', 'stop'].map((name) => (
          <TextField
            key={name}
            label={t(`dimensionEditor.${name}At`)}
            value={thresholds[name]}
            onChangeText={(text) => onChange({ ...thresholds, [name]: text })}
            inputMode="decimal"
            style={styles.threshold}
          />
        ))}
      </View>
      <FieldError error={error} />
    </>
  );
}

export function QuestionEditor({ question, position, errors, onChange, onRemove }) {
  const { t } = useTranslation();

  function changeKind(kind) {
    const keepsThresholds = (kind === 'number') === (question.kind === 'number');
    const defaultThresholds = kind === 'number' ? BLANK_THRESHOLDS : THRESHOLDS_BY_ANSWER.no;
    onChange({ kind, thresholds: keepsThresholds ? question.thresholds : defaultThresholds });
  }

  return (
    <Card>
      <TextField
        label={t('dimensionEditor.question', { position })}
        hint={!question.text && t('dimensionEditor.questionHint')}
        value={question.text}
        onChangeText={(text) => onChange({ text })}
        error={errors[`${question.id}.text`]}
        multiline
        contentStyle={styles.text}
      />
      <OptionGroup
        label={t('dimensionEditor.kind')}
        options={KINDS.map((kind) => ({ value: kind, label: t(`dimensionEditor.kinds.${kind}`) }))}
        value={question.kind}
        onChange={changeKind}
      />
      <ThresholdFields
        question={question}
        error={errors[`${question.id}.thresholds`]}
        onChange={(thresholds) => onChange({ thresholds })}
      />
      <OptionGroup
        label={t('dimensionEditor.weight')}
        options={WEIGHTS.map((weight) => ({
          value: weight,
          label: t('dimensionEditor.weightValue', { weight }),
        }))}
        value={question.weight}
        onChange={(weight) => onChange({ weight })}
      />
      <SwitchRow
        title={t('dimensionEditor.asked', { position })}
        value={question.enabled !== false}
        onChange={(enabled) => onChange({ enabled })}
      />
      {onRemove && <Button variant="danger" label={t('dimensionEditor.removeQuestion')} onPress={onRemove} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { minHeight: 72 },
  thresholds: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.gap },
  threshold: { flex: 1 },
});
