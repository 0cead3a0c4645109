import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/Card';
import { Checkbox } from '../../components/inputs/Checkbox';
import { TextField } from '../../components/inputs/TextField';
import { ListRow } from '../../components/ListRow';
import { Note } from '../../components/Note';
import { describeSchedule } from '../../components/tasks/describeSchedule';
import { Text } from '../../components/Text';
import { validateAnswer } from '../../domain/checkIns';
import { getLimits, validateText } from '../../domain/validation';
import { useHaptics } from '../../hooks/useHaptics';
import { getDimensionIcon } from '../../styles/icons';
import { QuestionCard } from './QuestionCard';

function RoutineList({ routines, draft, updateDraft }) {
  const { t } = useTranslation();
  const playTap = useHaptics();

  function toggleTask(taskId) {
    playTap();
    const { taskIds } = draft;
    updateDraft({
      taskIds: taskIds.includes(taskId) ? taskIds.filter((id) => id !== taskId) : [...taskIds, taskId],
    });
  }

  return (
    <>
      <Text variant="secondary">{t('checkIn.routinesHint')}</Text>
      <ListCard>
        {routines.map((task) => (
          <ListRow
            key={task.id}
            leading={
              <Checkbox
                label={task.title}
                isChecked={draft.taskIds.includes(task.id)}
                onPress={() => toggleTask(task.id)}
              />
            }
            title={task.title}
            subtitle={describeSchedule(task, draft.localDate, t)}
          />
        ))}
      </ListCard>
    </>
  );
}

function buildDimensionStep({ dimension, questions }, { draft, updateDraft }) {
  const { values } = draft;
  return {
    icon: getDimensionIcon(dimension.id),
    title: dimension.name,
    isValid: questions.every((question) => !validateAnswer(question, values[question.id])),
    skippedFields: { values: { ...values, ...Object.fromEntries(questions.map(({ id }) => [id, null])) } },
    content: questions.map((question) => (
      <QuestionCard
        key={question.id}
        question={question}
        value={values[question.id]}
        onChange={(value) => updateDraft({ values: { ...values, [question.id]: value } })}
      />
    )),
  };
}

function buildRoutinesStep({ routines, draft, updateDraft, t }) {
  return {
    icon: 'repeat',
    title: t('checkIn.routines'),
    isValid: true,
    skippedFields: { taskIds: [] },
    content: <RoutineList routines={routines} draft={draft} updateDraft={updateDraft} />,
  };
}

function buildWentWellStep({ draft, updateDraft, t }) {
  const error = validateText(draft.wentWell, getLimits('checkIn').wentWell);
  return {
    icon: 'star-outline',
    title: t('checkIn.wentWell'),
    isValid: !error,
    content: (
      <TextField
        multiline
        label={t('checkIn.wentWellLabel')}
        value={draft.wentWell}
        onChangeText={(wentWell) => updateDraft({ wentWell })}
        error={error}
      />
    ),
  };
}

/**
 * Returns at least one step, each `{ icon, title, content, isValid, skippedFields }`.
 * skippedFields are the draft's fields after the step is skipped.
 */
export function buildSteps(askedParts, context) {
  const { routines, draft, t } = context;
  const steps = askedParts.map((part) => buildDimensionStep(part, context));
  if (routines.length > 0) steps.push(buildRoutinesStep(context));
  if (draft.kind === 'evening') steps.push(buildWentWellStep(context));
  if (steps.length > 0) return steps;
  const content = <Note text={t('checkIn.noQuestionsHint')} />;
  return [{ icon: 'weather-sunset-up', title: t('checkIn.noQuestions'), isValid: true, content }];
}
