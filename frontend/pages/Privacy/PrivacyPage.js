import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';
import { CopyModal } from '../../components/modals/CopyModal';
import { Text } from '../../components/Text';
import { useDialer } from '../../hooks/useDialer';
import { useFeatures } from '../../hooks/useFeatures';
import { SPACING } from '../../styles/tokens';

const TOPIC_ICONS = {
  phone: 'cellphone',
  server: 'cloud-outline',
  contacts: 'account-heart-outline',
  companion: 'chat-outline',
  support: 'lifebuoy',
  payments: 'credit-card-outline',
  deletion: 'tray-arrow-up',
};

export function PrivacyPage() {
  const { t } = useTranslation();
  const privacyUrl = useFeatures()?.privacyUrl;
  const { openUrl, fallback, closeFallback } = useDialer();
  return (
    <Page header={<PageHeader title={t('privacy.title')} />}>
      <Text variant="title">{t('privacy.heading')}</Text>
      <Text variant="secondary">{t('privacy.summary')}</Text>
      {Object.entries(TOPIC_ICONS).map(([topic, icon]) => (
        <Card key={topic}>
          <View style={styles.header}>
            <IconTile icon={icon} />
            <Text variant="section" style={styles.title}>
              {t(`privacy.topics.${topic}.title`)}
            </Text>
          </View>
          <Text>{t(`privacy.topics.${topic}.text`)}</Text>
        </Card>
      ))}
      {Boolean(privacyUrl) && (
        <Button
          variant="tonal"
          icon="open-in-new"
          label={t('privacy.policy')}
          onPress={() => openUrl(privacyUrl)}
        />
      )}
      <CopyModal fallback={fallback} onClose={closeFallback} />
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  title: { flex: 1 },
});
