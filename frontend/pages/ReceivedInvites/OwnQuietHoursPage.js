import { useTranslation } from 'react-i18next';
import { saveQuietHours } from '../../api/receivedInvites';
import { Button } from '../../components/Button';
import { QuietHoursFields } from '../../components/contacts/QuietHoursFields';
import { getDeviceTimeZone } from '../../components/contacts/TimeZoneField';
import { FieldError } from '../../components/inputs/Field';
import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';
import { ConfirmModal } from '../../components/modals/ConfirmModal';
import { Note } from '../../components/Note';
import { showToast } from '../../components/toast';
import { useReceivedInvites } from '../../context/ReceivedInvitesContext';
import { createQuietHoursValues, toQuietHours, validateQuietHours } from '../../domain/quietHoursForm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { useRequest } from '../../hooks/useRequest';

/** Edits the contact's own quiet hours for the invite `route.params.inviteId`. */
export function OwnQuietHoursPage({ route }) {
  const { inviteId } = route.params;
  const { t } = useTranslation();
  const { invites, changeInvite } = useReceivedInvites();
  const { run, isBusy, error } = useRequest('receivedInvites.errors');
  const form = useForm(
    () => createQuietHoursValues(invites.find(({ id }) => id === inviteId)?.quietHours, getDeviceTimeZone()),
    validateQuietHours,
  );
  const { leavePage, discardModalProps } = useDiscardGuard(form.isDirty);

  async function saveHours(values) {
    if (!(await run(() => changeInvite((client) => saveQuietHours(client, inviteId, toQuietHours(values))))))
      return;
    showToast({ message: t('receivedInvites.quietHoursSaved') });
    leavePage();
  }

  return (
    <Page
      header={<PageHeader title={t('receivedInvites.ownQuietHours')} exit="close" />}
      footer={
        <>
          <FieldError error={error} />
          <Button label={t('common.save')} isBusy={isBusy} onPress={() => form.submit(saveHours)} />
        </>
      }
    >
      <QuietHoursFields form={form} />
      <Note text={t('receivedInvites.quietHoursNote')} />
      <ConfirmModal {...discardModalProps} />
    </Page>
  );
}
