import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { Field, FieldError } from '../../../components/inputs/Field';
import { SwitchRow } from '../../../components/inputs/Switch';
import { TextField } from '../../../components/inputs/TextField';
import { Page } from '../../../components/layout/Page';
import { PageHeader } from '../../../components/layout/PageHeader';
import { ConfirmModal } from '../../../components/modals/ConfirmModal';
import { showToast } from '../../../components/toast';
import { useItem, useUser } from '../../../context/RecordsContext';
import { useServices } from '../../../context/ServicesContext';
import { saveItem } from '../../../domain/changes';
import {
  buildFlareEnd,
  buildFlareStart,
  createFlare,
  normalizeFlare,
  validateFlare,
} from '../../../domain/flares';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useForm } from '../../../hooks/useForm';
import { useRecordWriter } from '../../../hooks/useRecordWriter';
import { InstantFields } from './InstantFields';
import { SeverityChoice } from './SeverityChoice';
import { TriggerField } from './TriggerField';

/** `route.params` has the `flareId` to edit. Without it the page adds a flare. */
export function FlareEditorPage({ route }) {
  const { t } = useTranslation();
  const { clock, createId } = useServices();
  const { write, deleteWithUndo } = useRecordWriter();
  const { dayStartTime } = useUser();
  const flareId = route.params?.flareId;
  const storedFlare = useItem('flare', flareId);
  const { values, errors, isDirty, setFields, submit } = useForm(
    () => ({
      triggers: [],
      notes: '',
      typedTrigger: '',
      ...(storedFlare ?? createFlare({ id: createId(), now: clock.now(), dayStartTime })),
    }),
    (formValues) => validateFlare(formValues, clock.now()),
  );
  const { leavePage, discardModalProps } = useDiscardGuard(isDirty);

  async function saveFlare() {
    if (!(await write([saveItem('flare', normalizeFlare(values))]))) return;
    showToast({ message: t('flares.saved') });
    leavePage();
  }

  async function deleteFlare() {
    if (await deleteWithUndo('flare', storedFlare, t('flares.deleted'))) leavePage();
  }

  // The page is longer than the screen, so the footer repeats the first error.
  const footer = (
    <>
      <FieldError error={Object.values(errors).find(Boolean)} />
      <Button label={t('common.save')} onPress={() => submit(saveFlare)} />
    </>
  );

  return (
    <Page
      header={<PageHeader title={t(flareId ? 'flares.editor.editTitle' : 'flares.log')} exit="close" />}
      footer={footer}
    >
      <Field label={t('flares.quickTitle')} error={errors.severity}>
        <SeverityChoice value={values.severity} onChange={(severity) => setFields({ severity })} />
      </Field>
      <InstantFields
        dateLabel={t('flares.editor.startDate')}
        timeLabel={t('flares.editor.startTime')}
        value={values.start}
        onChange={(instant) => setFields(buildFlareStart(instant, dayStartTime))}
        error={errors.start}
      />
      <ListCard>
        <SwitchRow
          title={t('flares.end')}
          value={Boolean(values.end)}
          onChange={(hasEnded) => setFields(buildFlareEnd(hasEnded ? clock.now() : null, dayStartTime))}
        />
      </ListCard>
      {Boolean(values.end) && (
        <InstantFields
          dateLabel={t('flares.editor.endDate')}
          timeLabel={t('flares.editor.endTime')}
          value={values.end}
          onChange={(instant) => setFields(buildFlareEnd(instant, dayStartTime))}
          error={errors.end}
        />
      )}
      <TriggerField
        triggers={values.triggers}
        typedTrigger={values.typedTrigger}
        onChange={setFields}
        error={errors.triggers}
      />
      <TextField
        multiline
        label={t('flares.editor.notes')}
        value={values.notes}
        onChangeText={(notes) => setFields({ notes })}
        error={errors.notes}
      />
      {storedFlare && <Button variant="danger" label={t('flares.editor.delete')} onPress={deleteFlare} />}
      <ConfirmModal {...discardModalProps} />
    </Page>
  );
}
