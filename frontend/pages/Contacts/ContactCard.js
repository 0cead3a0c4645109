import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { describeQuietHours } from '../../components/contacts/describeQuietHours';
import { PersonHeading } from '../../components/contacts/PersonHeading';
import { Icon } from '../../components/Icon';
import { Note } from '../../components/Note';
import { Touchable } from '../../components/Touchable';
import { useNow } from '../../context/ClockContext';
import { getInviteStatus, getQuietHours } from '../../domain/contacts';
import { formatDayAndTime } from '../../locales/formatDayAndTime';
import { InviteAction } from './InviteAction';

const STATUS_ICONS = {
  unsynced: 'cloud-off-outline',
  sending: 'send-outline',
  queued: 'clock-outline',
  sent: 'email-outline',
  accepted: 'check-circle-outline',
};

function describeRejection({ code, message }, now, t) {
  // The API gives the retry time of invite_limit only in the message.
  const retryAt = message.match(/retry at (\S+Z)/)?.[1];
  const when = retryAt ? formatDayAndTime(retryAt, now) : t('dates.tomorrow');
  return t([`contacts.rejections.${code}`, 'contacts.rejections.other'], { when });
}

function describeStatus(contact, now, t) {
  const status = getInviteStatus(contact);
  const instant = status === 'queued' ? contact.inviteQueuedUntil : contact.invitedAt;
  const statusText = t(`contacts.status.${status}`, { when: instant && formatDayAndTime(instant, now) });
  if (status !== 'sent' || !contact.reminderCount) return statusText;
  const when = formatDayAndTime(contact.lastReminderAt, now);
  return `${statusText} ${t('contacts.reminders', { count: contact.reminderCount, when })}`;
}

/** @param rejection why the server did not accept the contact's record, if it did not */
export function ContactCard({ contact, rejection }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const status = getInviteStatus(contact);
  const hours = describeQuietHours(getQuietHours(contact), t);

  return (
    <Card>
      <Touchable
        aria-label={t('contacts.edit', { name: contact.name, role: t(`contacts.roles.${contact.role}`) })}
        onPress={() => navigation.navigate('ContactEditor', { contactId: contact.id })}
        style={styles.header}
      >
        <PersonHeading
          name={contact.name}
          detail={t(`contacts.roles.${contact.role}`)}
          isActive={status === 'accepted'}
          style={styles.heading}
        />
        <Icon name="chevron-right" />
      </Touchable>
      {rejection ? (
        <Note text={describeRejection(rejection, now, t)} />
      ) : (
        <Note icon={STATUS_ICONS[status]} text={describeStatus(contact, now, t)} />
      )}
      {status === 'accepted' && (
        <Note icon="sleep" text={contact.contactQuietHours ? t('contacts.setByContact', { hours }) : hours} />
      )}
      <InviteAction contact={contact} rejection={rejection} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  heading: { flex: 1 },
});
