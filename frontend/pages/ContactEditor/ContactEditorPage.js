import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { describeQuietHours } from '../../components/contacts/describeQuietHours';
import { QuietHoursFields } from '../../components/contacts/QuietHoursFields';
import { getDeviceTimeZone } from '../../components/contacts/TimeZoneField';
import { ChoiceList } from '../../components/inputs/ChoiceList';
import { FieldError } from '../../components/inputs/Field';
import { TextField } from '../../components/inputs/TextField';
import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';
import { ConfirmModal } from '../../components/modals/ConfirmModal';
import { Note } from '../../components/Note';
import { showToast } from '../../components/toast';
import { useItems, useUser } from '../../context/RecordsContext';
import { useServices } from '../../context/ServicesContext';
import { deleteItem, saveItem } from '../../domain/changes';
import {
  createContactValues,
  isNewAddress,
  toContactFields,
  validateContact,
} from '../../domain/contactForm';
import { hasErrors } from '../../domain/validation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFeatures } from '../../hooks/useFeatures';
import { useForm } from '../../hooks/useForm';
import { useRecordWriter } from '../../hooks/useRecordWriter';
import { useRegionSettings } from '../../hooks/useRegionSettings';
import { AddressFields } from './AddressFields';
import { InvitePreview } from './InvitePreview';

const ROLE_ICONS = { buddy: 'hand-heart-outline', bodyDouble: 'account-multiple-outline' };

/** `route.params` has the `contactId` to edit, or the `role` of a new contact. */
export function ContactEditorPage({ route }) {
  const { t } = useTranslation();
  const { createId, getDeviceRegion } = useServices();
  const { write } = useRecordWriter();
  const user = useUser();
  const features = useFeatures();
  const region = useRegionSettings().region || getDeviceRegion();
  const contacts = useItems('contact');
  const [contactId] = useState(() => route.params?.contactId ?? createId());
  const [isRemoving, setIsRemoving] = useState(false);
  // The stored version as the page opened, so that the page does not change while it closes.
  const [contact] = useState(() => contacts.find(({ id }) => id === contactId));
  const otherContacts = contacts.filter(({ id }) => id !== contactId);
  const form = useForm(
    () =>
      createContactValues(contact, {
        role: route.params?.role,
        memberName: user.displayName,
        deviceTimeZone: getDeviceTimeZone(),
      }),
    (values) => validateContact(values, { region, otherContacts }),
  );
  const { values, errors, setFields } = form;
  const { leavePage, discardModalProps } = useDiscardGuard(form.isDirty);
  const needsInvite = isNewAddress(values, contact, region);
  const canServerSend = values.method === 'push' || !features || features.channels.includes('sms');

  async function saveContact() {
    const displayName = values.memberName.trim();
    const changes = [
      !user.displayName && displayName && saveItem('user', { id: user.id, displayName }),
      saveItem('contact', { id: contactId, ...toContactFields(values, contact, region) }),
    ];
    if (await write(changes.filter(Boolean))) leavePage();
  }

  async function removeContact() {
    setIsRemoving(false);
    if (!(await write([deleteItem('contact', contactId)]))) return;
    showToast({ message: t('contactEditor.removed', { name: contact.name }) });
    leavePage();
  }

  return (
    <Page
      header={
        <PageHeader title={t(contact ? 'contactEditor.editTitle' : 'contactEditor.newTitle')} exit="close" />
      }
      footer={
        <>
          <FieldError error={hasErrors(errors) && { key: 'validation.seeAbove' }} />
          <Button
            label={t(needsInvite && canServerSend ? 'contactEditor.send' : 'common.save')}
            onPress={() => form.submit(saveContact)}
          />
        </>
      }
    >
      <TextField
        label={t('contactEditor.name')}
        value={values.name}
        onChangeText={(name) => setFields({ name })}
        error={errors.name}
        autoCapitalize="words"
        autoComplete="off"
      />
      <ChoiceList
        label={t('contactEditor.role')}
        options={Object.entries(ROLE_ICONS).map(([value, icon]) => ({
          value,
          icon,
          title: t(`contacts.roles.${value}`),
          subtitle: t(`contactEditor.roleDetails.${value}`),
        }))}
        value={values.role}
        onChange={(role) => setFields({ role })}
      />
      <AddressFields form={form} region={region} />
      {contact && needsInvite && <Note text={t('contactEditor.addressChanged')} />}
      {contact?.contactQuietHours && !needsInvite ? (
        <Note
          icon="sleep"
          text={t('contacts.setByContact', { hours: describeQuietHours(contact.contactQuietHours, t) })}
        />
      ) : (
        <QuietHoursFields form={form} />
      )}
      <TextField
        label={t('contactEditor.preferences')}
        hint={t('contactEditor.preferencesHint')}
        value={values.preferences}
        onChangeText={(preferences) => setFields({ preferences })}
        error={errors.preferences}
      />
      {needsInvite && (
        <InvitePreview form={form} isNameMissing={!user.displayName} canServerSend={canServerSend} />
      )}
      {contact && (
        <Button variant="danger" label={t('contactEditor.remove')} onPress={() => setIsRemoving(true)} />
      )}
      <ConfirmModal
        visible={isRemoving}
        onClose={() => setIsRemoving(false)}
        title={t('contactEditor.removeTitle', { name: contact?.name })}
        message={t('contactEditor.removeMessage')}
        confirmLabel={t('contactEditor.removeConfirm')}
        onConfirm={removeContact}
      />
      <ConfirmModal {...discardModalProps} />
    </Page>
  );
}
