import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { CommunicationCardModal } from '../../components/sensory/CommunicationCardModal';

/** Opens the member's card from the header, so that it needs no scrolling and displaces no crisis line. */
export function CommunicationCardButton() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        isSmall
        variant="tonal"
        tone="Stop"
        icon="card-text-outline"
        label={t('sensory.card.title')}
        aria-label={t('sensory.card.show')}
        accessibilityHint={t('sensory.card.purpose')}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      {isOpen && <CommunicationCardModal onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '50%' },
});
