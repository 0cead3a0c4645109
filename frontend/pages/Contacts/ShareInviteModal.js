import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { BottomSheet } from '../../components/modals/BottomSheet';
import { CopyModal } from '../../components/modals/CopyModal';
import { Note } from '../../components/Note';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { useServices } from '../../context/ServicesContext';
import { useDialer } from '../../hooks/useDialer';

/** Offers message, the invite with its share link, to the phone's own composer. It is hidden while message is null. */
export function ShareInviteModal({ contact: { name, method, address }, message, onClose }) {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const dialer = useDialer();

  function composeInvite() {
    if (method === 'sms') dialer.composeText({ number: address, body: message });
    else dialer.composeEmail({ address, body: message });
  }

  async function copyInvite() {
    await clipboard.copyText(message);
    showToast({ message: t('common.copied') });
  }

  return (
    <BottomSheet visible={Boolean(message)} onClose={onClose} title={t('contacts.share.title')}>
      <Card>
        <Text selectable>{message}</Text>
      </Card>
      <Note text={t('contacts.share.hint', { name })} />
      <Button label={t(`contacts.share.${method}`)} onPress={composeInvite} />
      <Button variant="neutral" icon="content-copy" label={t('contacts.share.copy')} onPress={copyInvite} />
      <CopyModal fallback={dialer.fallback} onClose={dialer.closeFallback} />
    </BottomSheet>
  );
}
