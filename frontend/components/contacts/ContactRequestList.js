import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../context/ClockContext';
import { useItems } from '../../context/RecordsContext';
import { listContactEntries, selectFeaturedEntries } from '../../domain/contacts';
import { useSupportRequest } from '../../hooks/useSupportRequest';
import { Button } from '../Button';
import { ListCard } from '../Card';
import { ListRow } from '../ListRow';
import { BottomSheet } from '../modals/BottomSheet';
import { AvailableContactCard } from './AvailableContactCard';
import { PreparedMessage } from './PreparedMessage';
import { UnavailableContactCard } from './UnavailableContactCard';

// The others open in a sheet, so that what follows the list, such as the crisis lines, stays near.
const FEATURED_COUNT = 2;

/** Holds the request's outcome, so that "Not sent" stays when the refusal makes the contact unavailable. */
function ContactEntry({ request, ...cardProps }) {
  const requestState = useSupportRequest(cardProps.contact.id, request);
  const ContactCard =
    cardProps.availability.status === 'available' ? AvailableContactCard : UnavailableContactCard;
  return <ContactCard {...cardProps} {...requestState} />;
}

/**
 * The member's people, with their availability and one-tap requests.
 * @param role lists only contacts with this role
 * @param message the prepared text of a request
 * @param onSaveMessage keeps an edited message; without it, the edit lasts while the list is shown
 */
export function ContactRequestList({ role, message, onSaveMessage }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contacts = useItems('contact').filter((contact) => !role || contact.role === role);
  const entries = listContactEntries(contacts, useItems('supportRequest'), useNow());
  const [editedMessage, setEditedMessage] = useState(null);
  const [isShowingAll, setIsShowingAll] = useState(false);
  const currentMessage = editedMessage ?? message;
  const purpose = role === 'bodyDouble' ? 'company' : 'support';

  function keepEditedMessage(text) {
    setEditedMessage(text);
    return true;
  }

  const renderEntry = (entry) => (
    <ContactEntry key={entry.contact.id} message={currentMessage} purpose={purpose} {...entry} />
  );

  if (entries.length === 0) {
    return (
      <ListCard>
        <ListRow
          icon="account-plus-outline"
          title={t(`contactRequest.empty.${purpose}.title`)}
          subtitle={t(`contactRequest.empty.${purpose}.detail`)}
          onPress={() => navigation.navigate('ContactEditor', { role })}
        />
      </ListCard>
    );
  }

  const preparedMessage = entries[0].availability.status === 'available' && (
    <PreparedMessage message={currentMessage} onSave={onSaveMessage ?? keepEditedMessage} />
  );
  return (
    <>
      {preparedMessage}
      {selectFeaturedEntries(entries, FEATURED_COUNT).map(renderEntry)}
      {entries.length > FEATURED_COUNT && (
        <Button
          isSmall
          variant="neutral"
          label={t('contactRequest.showAll', { count: entries.length })}
          onPress={() => setIsShowingAll(true)}
        />
      )}
      <BottomSheet visible={isShowingAll} onClose={() => setIsShowingAll(false)} title={t('support.people')}>
        {preparedMessage}
        {entries.map(renderEntry)}
      </BottomSheet>
    </>
  );
}
