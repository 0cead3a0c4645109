import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FieldError } from '../../components/inputs/Field';
import { OptionGroup } from '../../components/inputs/OptionGroup';
import { TextField } from '../../components/inputs/TextField';
import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';
import { ConfirmModal } from '../../components/modals/ConfirmModal';
import { useServices } from '../../context/ServicesContext';
import { deleteItem, saveItem } from '../../domain/changes';
import {
  MAX_QUESTION_COUNT,
  MIN_QUESTION_COUNT,
  buildDimensionChanges,
  createDimensionValues,
  createQuestionValues,
  toDimensionValues,
  validateDimensionValues,
} from '../../domain/dimensionForm';
import { getNextOrder } from '../../domain/sorting';
import { hasErrors } from '../../domain/validation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { useQuestionnaire } from '../../hooks/useQuestionnaire';
import { useRecordWriter } from '../../hooks/useRecordWriter';
import { QuestionEditor } from './QuestionEditor';

const STOP_THRESHOLDS = [0.5, 0.75, 1];

export function DimensionEditorPage({ route }) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { write, writeWithUndo } = useRecordWriter();
  const questionnaire = useQuestionnaire();
  const storedPart = questionnaire.find(({ dimension }) => dimension.id === route.params?.dimensionId);
  const [openedPart] = useState(storedPart);
  const nextOrder = getNextOrder(questionnaire.map(({ dimension }) => dimension));
  const { values, errors, isDirty, setFields, submit } = useForm(
    () => (storedPart ? toDimensionValues(storedPart) : createDimensionValues(createId, nextOrder)),
    validateDimensionValues,
  );
  const { leavePage, discardModalProps } = useDiscardGuard(isDirty);
  const { questions, builtIn } = values;
  const canRemoveQuestion = !builtIn && questions.length > MIN_QUESTION_COUNT;

  const changeQuestion = (id, fields) =>
    setFields({
      questions: questions.map((question) => (question.id === id ? { ...question, ...fields } : question)),
    });
  const removeQuestion = (id) => setFields({ questions: questions.filter((question) => question.id !== id) });
  const addQuestion = () =>
    setFields({
      questions: [...questions, createQuestionValues(createId(), values.id, getNextOrder(questions))],
    });

  async function saveDimension() {
    // Comparing with openedPart leaves unedited records unwritten, even when sync has changed them since.
    if (await write(buildDimensionChanges(values, storedPart && openedPart))) leavePage();
  }

  async function deleteDimension() {
    const undoChanges = [
      saveItem('dimension', storedPart.dimension),
      ...storedPart.questions.map((question) => saveItem('question', question)),
    ];
    const changes = undoChanges.map(({ type, id }) => deleteItem(type, id));
    if (await writeWithUndo({ changes, undoChanges, message: t('dimensionEditor.deleted') })) leavePage();
  }

  return (
    <Page
      header={
        <PageHeader
          title={t(storedPart ? 'dimensionEditor.editTitle' : 'dimensionEditor.newTitle')}
          exit="close"
        />
      }
      footer={
        <>
          <FieldError error={hasErrors(errors) && { key: 'validation.seeAbove' }} />
          <Button label={t('common.save')} onPress={() => submit(saveDimension)} />
        </>
      }
    >
      <Card>
        <TextField
          label={t('dimensionEditor.name')}
          value={values.name}
          onChangeText={(name) => setFields({ name })}
          error={errors.name}
        />
        <OptionGroup
          label={t('dimensionEditor.stopThreshold')}
          options={STOP_THRESHOLDS.map((value) => ({
            value,
            label: t('dimensionEditor.percent', { value: value * 100 }),
          }))}
          value={values.stopThreshold}
          onChange={(stopThreshold) => setFields({ stopThreshold })}
        />
      </Card>
      {questions.map((question, index) => (
        <QuestionEditor
          key={question.id}
          question={question}
          position={index + 1}
          errors={errors}
          onChange={(fields) => changeQuestion(question.id, fields)}
          onRemove={canRemoveQuestion ? () => removeQuestion(question.id) : undefined}
        />
      ))}
      {!builtIn && questions.length < MAX_QUESTION_COUNT && (
        <Button variant="tonal" icon="plus" label={t('dimensionEditor.addQuestion')} onPress={addQuestion} />
      )}
      {storedPart && !builtIn && (
        <Button variant="danger" label={t('dimensionEditor.delete')} onPress={deleteDimension} />
      )}
      <ConfirmModal {...discardModalProps} />
    </Page>
  );
}
