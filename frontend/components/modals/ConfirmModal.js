import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Text } from '../Text';
import { BottomSheet } from './BottomSheet';

export function ConfirmModal({
  visible,
  onClose,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isBusy,
  children,
}) {
  const { t } = useTranslation();
  return (
    <BottomSheet visible={visible} onClose={onClose} title={title}>
      <Text>{message}</Text>
      {children}
      <Button variant="inverse" label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
      <Button variant="neutral" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
    </BottomSheet>
  );
}
