import { useTranslation } from 'react-i18next';
import { useDialer } from '../../hooks/useDialer';
import { useFeatures } from '../../hooks/useFeatures';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { CopyModal } from '../modals/CopyModal';

/** The terms and privacy links that the server has, in one row after children. */
export function LegalLinks({ children }) {
  const { t } = useTranslation();
  const { termsUrl, privacyUrl } = useFeatures() ?? {};
  const { openUrl, fallback, closeFallback } = useDialer();
  const renderLink = (label, url) =>
    url && <Button role="link" variant="quiet" isSmall label={label} onPress={() => openUrl(url)} />;
  return (
    <ButtonRow>
      {children}
      {renderLink(t('subscription.terms'), termsUrl)}
      {renderLink(t('subscription.privacy'), privacyUrl)}
      <CopyModal fallback={fallback} onClose={closeFallback} />
    </ButtonRow>
  );
}
