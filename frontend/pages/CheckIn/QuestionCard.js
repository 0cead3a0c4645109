import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { NumberStepper } from '../../components/inputs/NumberStepper';
import { OptionGroup } from '../../components/inputs/OptionGroup';
import { validateAnswer } from '../../domain/checkIns';
import { ANSWER_VALUES } from '../../domain/dimensions';

const ANSWER_NAMES = { scale3: ['yes', 'partly', 'no'], yesno: ['yes', 'no'] };

/** Tapping the selected answer again leaves the question unanswered. */
export function QuestionCard({ question, value, onChange }) {
  const { t } = useTranslation();
  const { kind, text, thresholds } = question;
  return (
    <Card>
      {kind === 'number' ? (
        <NumberStepper
          label={text}
          unit={question.unit}
          text={String(value ?? '')}
          onChangeText={onChange}
          error={validateAnswer(question, value)}
          step={0.5}
          startValue={thresholds.stop < thresholds.caution ? thresholds.caution + 1 : 0}
          maxValue={question.maxValue}
        />
      ) : (
        <OptionGroup
          label={text}
          options={ANSWER_NAMES[kind].map((name) => ({
            value: ANSWER_VALUES[name],
            label: t(`checkIn.answers.${name}`),
          }))}
          value={value}
          onChange={(answer) => onChange(answer === value ? null : answer)}
        />
      )}
    </Card>
  );
}
