import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { CommunicationCardModal } from '../../components/sensory/CommunicationCardModal';

// The window width, divided by fontScale, at which the label fits beside the page title.
const MIN_LABELLED_WIDTH = 300;

/** Opens the member's card from the header, so that it needs no scrolling and displaces no crisis line. */
export function CommunicationCardButton() {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const [isOpen, setIsOpen] = useState(false);
  const name = t('sensory.card.show');
  const buttonProps = {
    icon: 'card-text-outline',
    accessibilityHint: t('sensory.card.purpose'),
    onPress: () => setIsOpen(true),
  };
  return (
    <>
      {width / fontScale >= MIN_LABELLED_WIDTH ? (
        <Button
          isSmall
          variant="tonal"
          tone="Stop"
          label={t('sensory.card.title')}
          aria-label={name}
          {...buttonProps}
        />
      ) : (
        <IconButton label={name} {...buttonProps} />
      )}
      {isOpen && <CommunicationCardModal onClose={() => setIsOpen(false)} />}
    </>
  );
}
