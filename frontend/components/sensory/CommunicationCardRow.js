import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../context/RecordsContext';
import { useSession } from '../../context/SessionContext';
import { ListCard } from '../Card';
import { ListRow } from '../ListRow';
import { CommunicationCardModal } from './CommunicationCardModal';

/** A card that opens the member's message full screen. The message belongs to an account, so it needs one. */
export function CommunicationCardRow() {
  const { t } = useTranslation();
  const { store } = useSession();
  const { communicationCard } = useUser();
  const [isOpen, setIsOpen] = useState(false);
  if (!store) return null;

  return (
    <>
      <ListCard>
        <ListRow
          icon="card-text-outline"
          tone="Stop"
          title={t('sensory.card.show')}
          subtitle={t(communicationCard ? 'sensory.card.purpose' : 'sensory.card.notWritten')}
          onPress={() => setIsOpen(true)}
        />
      </ListCard>
      {isOpen && <CommunicationCardModal onClose={() => setIsOpen(false)} />}
    </>
  );
}
