import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { getSubscription } from '../../api/subscription';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';
import { ListRow } from '../../components/ListRow';
import { Note } from '../../components/Note';
import { SectionHeader } from '../../components/SectionHeader';
import { LegalLinks } from '../../components/subscription/LegalLinks';
import { PlusBenefits } from '../../components/subscription/PlusBenefits';
import { PurchaseOutcome } from '../../components/subscription/PurchaseOutcome';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { ZoneBackground } from '../../components/zone/ZoneBackground';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useTheme } from '../../context/ThemeContext';
import { toDateString } from '../../domain/dates';
import { usePurchase } from '../../hooks/usePurchase';
import { useProductId, useSubscription } from '../../hooks/useSubscription';
import { formatDate } from '../../locales/formatDates';
import { RADIUS, SPACING } from '../../styles/tokens';

/** Returns the `store` and `expiresAt` that go with status. Both are undefined until the server answers. */
function useSubscriptionDetails(status) {
  const { client } = useSession();
  const [details, setDetails] = useState(null);
  useEffect(() => {
    getSubscription(client).then(setDetails, () => setDetails(null));
  }, [client, status]);
  return details?.status === status ? details : {};
}

function StatusCard({ status, expiresAt }) {
  const { t } = useTranslation();
  const zone = status === 'active' ? 'GO' : 'unknown';
  const cardColors = useTheme().colors.zoneCards[zone];
  const date = expiresAt && formatDate(toDateString(new Date(expiresAt)), 'dayMonthYear');
  return (
    <ZoneBackground zone={zone} style={styles.card}>
      <Text variant="cardTitle" color={cardColors.text}>
        {t(`subscription.page.statuses.${status}`)}
      </Text>
      <Text color={cardColors.text}>{t(`subscription.page.details.${status}`)}</Text>
      {date && (
        <Text variant="secondary" color={cardColors.accent}>
          {t(`subscription.page.dates.${status}`, { date })}
        </Text>
      )}
    </ZoneBackground>
  );
}

export function SubscriptionPage({ navigation }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { billing } = useServices();
  const { status } = useSubscription();
  const productId = useProductId();
  const { store = billing.store, expiresAt } = useSubscriptionDetails(status);
  const { runningAction, outcome, restorePurchase } = usePurchase();
  const storeName = t(`subscription.stores.${store}`);
  const isOtherStore = store !== billing.store;
  const canManage = status !== 'free' && !isOtherStore;

  const openManagement = () =>
    billing
      .openManagement(productId)
      .catch(() => showToast({ message: t('subscription.page.manageFailed'), isError: true }));

  return (
    <Page
      header={<PageHeader title={t('subscription.page.title')} />}
      footer={
        status !== 'active' && (
          <Button label={t('subscription.seePlus')} onPress={() => navigation.navigate('Paywall')} />
        )
      }
    >
      <StatusCard status={status} expiresAt={expiresAt} />
      {isOtherStore && <Note text={t('subscription.page.manageElsewhere', { store: storeName })} />}
      {Boolean(canManage || productId) && (
        <ListCard>
          {canManage && (
            <ListRow
              icon="storefront-outline"
              title={t('subscription.page.manage')}
              subtitle={t('subscription.page.manageDetail', { store: storeName })}
              onPress={openManagement}
            />
          )}
          {productId && (
            <ListRow
              icon="restore"
              title={t('subscription.restore')}
              subtitle={t('subscription.restoreDetail')}
              trailing={runningAction && <ActivityIndicator color={colors.primary} aria-hidden />}
              disabled={Boolean(runningAction)}
              onPress={restorePurchase}
            />
          )}
        </ListCard>
      )}
      <PurchaseOutcome outcome={outcome} />
      <SectionHeader title={t('subscription.page.included')} />
      <PlusBenefits />
      <LegalLinks />
    </Page>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.small, padding: SPACING.page, borderRadius: RADIUS.zoneCard },
});
