import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { PersonHeading } from '../../components/contacts/PersonHeading';
import { FieldError } from '../../components/inputs/Field';
import { Text } from '../../components/Text';
import { useInviteResponse } from './useInviteResponse';

export function DeclinedInvite({ invite: { id, memberName: name, canAccept } }) {
  const { t } = useTranslation();
  const { respond, isBusy, error } = useInviteResponse(id);
  return (
    <Card>
      <PersonHeading name={name} detail={t('receivedInvites.declinedDetail')} />
      <Text variant="secondary">
        {t(canAccept ? 'receivedInvites.canReopenMessage' : 'receivedInvites.declinedMessage')}
      </Text>
      {canAccept && (
        <Button
          isSmall
          variant="neutral"
          label={t('receivedInvites.reopen')}
          aria-label={`${t('receivedInvites.reopen')}, ${name}`}
          isBusy={isBusy}
          onPress={() => respond('accept')}
        />
      )}
      <FieldError error={error} />
    </Card>
  );
}
