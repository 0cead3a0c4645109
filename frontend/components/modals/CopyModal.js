import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { Button } from '../Button';
import { Card } from '../Card';
import { Text } from '../Text';
import { showToast } from '../toast';
import { BottomSheet } from './BottomSheet';

/** Shows the `fallback` of useDialer: a number or address that the phone could not open. */
export function CopyModal({ fallback, onClose }) {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  if (!fallback) return null;

  async function copyText() {
    await clipboard.copyText(fallback.text);
    showToast({ message: t('common.copied') });
  }

  return (
    <BottomSheet visible onClose={onClose} title={t('support.copyTitle')}>
      <Card>
        <Text variant="cardTitle" align="center" selectable>
          {fallback.text}
        </Text>
        {Boolean(fallback.keyword) && (
          <Text align="center" selectable>
            {t('support.copyKeyword', { keyword: fallback.keyword })}
          </Text>
        )}
      </Card>
      <Button icon="content-copy" label={t('common.copy')} onPress={copyText} />
    </BottomSheet>
  );
}
