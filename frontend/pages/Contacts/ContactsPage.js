import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';
import { ListRow } from '../../components/ListRow';
import { Note } from '../../components/Note';
import { SectionHeader } from '../../components/SectionHeader';
import { SyncNotice } from '../../components/SyncNotice';
import { useReceivedInvites } from '../../context/ReceivedInvitesContext';
import { useItems, usePendingRecords } from '../../context/RecordsContext';
import { MAX_CONTACT_COUNT, sortContacts } from '../../domain/contacts';
import { listOpenItems } from '../../domain/receivedInvites';
import { ContactCard } from './ContactCard';

export function ContactsPage({ navigation }) {
  const { t } = useTranslation();
  const contacts = sortContacts(useItems('contact'));
  const pendingContacts = usePendingRecords().filter(({ type }) => type === 'contact');
  const { invites } = useReceivedInvites();
  const openItemCount = listOpenItems(invites).length;

  return (
    <Page
      header={<PageHeader title={t('contacts.title')} />}
      footer={
        contacts.length >= MAX_CONTACT_COUNT ? (
          <Note text={t('contacts.full', { count: contacts.length })} />
        ) : (
          <Button
            icon="plus"
            label={t('contacts.add')}
            onPress={() => navigation.navigate('ContactEditor')}
          />
        )
      }
    >
      <SyncNotice />
      {invites.length > 0 && (
        <ListCard>
          <ListRow
            icon="hand-heart-outline"
            tone="Stop"
            title={t('receivedInvites.title')}
            subtitle={
              openItemCount > 0
                ? t('receivedInvites.openSummary', { count: openItemCount })
                : t('receivedInvites.summary', { count: invites.length })
            }
            onPress={() => navigation.navigate('ReceivedInvites')}
          />
        </ListCard>
      )}
      {contacts.length === 0 ? (
        <EmptyState
          icon="account-heart-outline"
          title={t('contacts.emptyTitle')}
          message={t('contacts.emptyMessage')}
        />
      ) : (
        <SectionHeader title={t('support.people')} />
      )}
      {contacts.map((contact) => (
        <ContactCard
          key={contact.id}
          contact={contact}
          rejection={pendingContacts.find(({ id }) => id === contact.id)?.rejection}
        />
      ))}
      <Note icon="lock-outline" text={t('contacts.privacy')} />
    </Page>
  );
}
