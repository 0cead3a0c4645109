import { Button } from '../../components/Button';
import { BottomSheet } from '../../components/modals/BottomSheet';
import { Text } from '../../components/Text';

/** Offers a related change during a save. Both answers save, and closing it returns to the form. */
export function OfferModal({ onClose, title, message, acceptLabel, declineLabel, onAccept, onDecline }) {
  return (
    <BottomSheet visible onClose={onClose} title={title}>
      <Text>{message}</Text>
      <Button label={acceptLabel} onPress={onAccept} />
      <Button variant="neutral" label={declineLabel} onPress={onDecline} />
    </BottomSheet>
  );
}
