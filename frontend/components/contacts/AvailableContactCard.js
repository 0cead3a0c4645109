import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getPhoneNumber } from '../../domain/contacts';
import { useDialer } from '../../hooks/useDialer';
import { SPACING } from '../../styles/tokens';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { CopyModal } from '../modals/CopyModal';
import { PersonHeading } from './PersonHeading';
import { RequestStatus } from './RequestStatus';

/** Returns the ways to reach contact through the phone's own apps. */
function listDirectActions(contact, message, dialer) {
  const number = getPhoneNumber(contact);
  if (!number) {
    const onPress = () => dialer.composeEmail({ address: contact.address, body: message });
    return [{ kind: 'email', icon: 'email-outline', onPress }];
  }
  return [
    { kind: 'text', icon: 'message-outline', onPress: () => dialer.composeText({ number, body: message }) },
    { kind: 'call', icon: 'phone-outline', onPress: () => dialer.startCall({ number }) },
  ];
}

/** A contact who can be asked now. One tap sends message. */
export function AvailableContactCard({ contact, message, purpose, send, isSending, request, failure }) {
  const { t } = useTranslation();
  const { name, role, preferences } = contact;
  const dialer = useDialer();
  const directActions = listDirectActions(contact, message, dialer).map((action) => ({
    ...action,
    label: t(`contactRequest.direct.${action.kind}`, { name }),
  }));
  const askLabel = t(failure ? 'common.retry' : `contactRequest.ask.${request ? 'again' : purpose}`);
  const detail = [t(`contacts.roles.${role}`), preferences && t('common.quoted', { text: preferences })];

  return (
    <Card>
      <PersonHeading isActive name={name} detail={detail.filter(Boolean).join(' · ')} />
      <RequestStatus name={name} request={request} failure={failure} />
      {failure &&
        directActions.map(({ kind, ...action }) => <Button key={kind} isSmall variant="tonal" {...action} />)}
      <View style={styles.actions}>
        <Button
          isSmall
          variant={request || failure ? 'neutral' : 'primary'}
          label={askLabel}
          aria-label={`${askLabel}, ${name}`}
          isBusy={isSending}
          onPress={() => send(message)}
          style={styles.askButton}
        />
        {!failure && directActions.map(({ kind, ...action }) => <IconButton key={kind} {...action} />)}
      </View>
      <CopyModal fallback={dialer.fallback} onClose={dialer.closeFallback} />
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  askButton: { flex: 1 },
});
