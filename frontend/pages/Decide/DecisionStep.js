import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/inputs/TextField';
import { StepProgress } from '../../components/StepProgress';
import { Text } from '../../components/Text';
import {
  FIRST_QUEST_STEP_INDEX,
  QUEST_NAMES,
  SUMMARY_STEP_INDEX,
  setQuestAnswer,
} from '../../domain/decisions';
import { DecisionSummary } from './DecisionSummary';
import { QUEST_ICONS } from './questIcons';

const STEP_COUNT = SUMMARY_STEP_INDEX + 1;

/** The content of one step: the question, a quest or the summary. */
export function DecisionStep({ decision, stepIndex, error, onChange, onOpenStep }) {
  const { t } = useTranslation();
  const progress = { stepIndex, stepCount: STEP_COUNT };
  const questionText = (
    <Text variant="secondary">{t('common.quoted', { text: decision.question.trim() })}</Text>
  );

  if (stepIndex < FIRST_QUEST_STEP_INDEX) {
    return (
      <>
        <StepProgress {...progress} icon="sign-direction" title={t('decision.questionTitle')} />
        <TextField
          multiline
          autoFocus
          label={t('decision.question')}
          hint={t('decision.questionHint')}
          value={decision.question}
          onChangeText={(question) => onChange({ ...decision, question })}
          error={error}
        />
      </>
    );
  }

  if (stepIndex === SUMMARY_STEP_INDEX) {
    return (
      <>
        {!decision.decidedAt && (
          <StepProgress {...progress} icon="format-quote-open" title={t('decision.summaryTitle')} />
        )}
        <Text variant="cardTitle">{decision.question}</Text>
        <DecisionSummary
          quests={decision.quests}
          onEditQuest={(questIndex) => onOpenStep(FIRST_QUEST_STEP_INDEX + questIndex)}
        />
        <TextField
          multiline
          label={t('decision.outcome')}
          value={decision.outcome ?? ''}
          onChangeText={(outcome) => onChange({ ...decision, outcome })}
        />
      </>
    );
  }

  const questIndex = stepIndex - FIRST_QUEST_STEP_INDEX;
  const questName = QUEST_NAMES[questIndex];
  return (
    <>
      <StepProgress
        {...progress}
        icon={QUEST_ICONS[questName].icon}
        title={t(`decision.quests.${questName}.name`)}
      />
      {questionText}
      <TextField
        multiline
        label={t(`decision.quests.${questName}.prompt`)}
        hint={t('decision.answerHint')}
        value={decision.quests[questIndex].answer}
        onChangeText={(answer) => onChange(setQuestAnswer(decision, questIndex, answer))}
        error={error}
      />
    </>
  );
}
