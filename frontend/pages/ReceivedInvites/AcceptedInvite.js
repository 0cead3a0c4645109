import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { Collapsible } from '../../components/Collapsible';
import { describeQuietHours } from '../../components/contacts/describeQuietHours';
import { PersonHeading } from '../../components/contacts/PersonHeading';
import { FieldError } from '../../components/inputs/Field';
import { ListRow } from '../../components/ListRow';
import { ConfirmModal } from '../../components/modals/ConfirmModal';
import { Text } from '../../components/Text';
import { ReceivedRequest } from './ReceivedRequest';
import { useInviteResponse } from './useInviteResponse';

export function AcceptedInvite({ invite }) {
  const { id, memberName: name, role, quietHours, requests } = invite;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { respond, isBusy, error } = useInviteResponse(id);
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);
  const [latestRequest, ...earlierRequests] = requests.map((request) => (
    <ReceivedRequest key={request.id} invite={invite} request={request} />
  ));

  return (
    <Card>
      <PersonHeading
        isActive
        name={name}
        detail={t('receivedInvites.acceptedDetail', { role: t(`receivedInvites.roles.${role}`) })}
      />
      {latestRequest ?? <Text>{t('receivedInvites.noRequests')}</Text>}
      {earlierRequests.length > 0 && (
        <Collapsible
          icon="history"
          tone="neutral"
          title={t('receivedInvites.earlier', { count: earlierRequests.length })}
        >
          {earlierRequests}
        </Collapsible>
      )}
      <Divider />
      <ListRow
        icon="sleep"
        tone="Stop"
        title={t('receivedInvites.ownQuietHours')}
        subtitle={
          quietHours ? describeQuietHours(quietHours, t) : t('receivedInvites.ownQuietHoursUnset', { name })
        }
        onPress={() => navigation.navigate('OwnQuietHours', { inviteId: id })}
      />
      <Button
        isSmall
        variant="neutral"
        label={t('receivedInvites.stop')}
        aria-label={`${t('receivedInvites.stop')}, ${name}`}
        onPress={() => setIsConfirmingStop(true)}
      />
      <ConfirmModal
        visible={isConfirmingStop}
        onClose={() => setIsConfirmingStop(false)}
        title={t('receivedInvites.stopTitle', { name })}
        message={t('receivedInvites.stopMessage')}
        confirmLabel={t('receivedInvites.stopConfirm')}
        isBusy={isBusy}
        onConfirm={() => respond('stop')}
      >
        <FieldError error={error} />
      </ConfirmModal>
    </Card>
  );
}
