import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/Card';
import { LinkRow } from '../../components/settings/LinkRow';
import { SignOutRow } from '../Settings/SignOutRow';

/** What an account that only answers invites can do, as it has no Settings. */
export function AccountRows() {
  const { t } = useTranslation();
  return (
    <ListCard>
      <LinkRow
        routeName="Onboarding"
        icon="sail-boat"
        title={t('receivedInvites.startPlanner')}
        subtitle={t('receivedInvites.startPlannerDetail')}
      />
      <SignOutRow />
      <LinkRow
        routeName="DeleteAccount"
        icon="trash-can-outline"
        tone="neutral"
        title={t('deleteAccount.title')}
      />
    </ListCard>
  );
}
