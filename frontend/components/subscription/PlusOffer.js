import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { usePurchase } from '../../hooks/usePurchase';
import { RADIUS, SPACING } from '../../styles/tokens';
import { Button } from '../Button';
import { GradientHeader, GradientHero } from '../layout/GradientHero';
import { Page } from '../layout/Page';
import { Text } from '../Text';
import { ZoneBackground } from '../zone/ZoneBackground';
import { LegalLinks } from './LegalLinks';
import { PlusBenefits } from './PlusBenefits';
import { FOOTER_MAX_FONT_SCALE, PurchaseNotice } from './PurchaseNotice';
import { PurchaseOutcome } from './PurchaseOutcome';
import { useOffer } from './useOffer';

function Headline({ titleVariant, taglineVariant }) {
  const { t } = useTranslation();
  const { text: color } = useTheme().colors.zoneCards.GO;
  return (
    <>
      <Text variant={titleVariant} color={color}>
        {t('subscription.title')}
      </Text>
      <Text variant={taglineVariant} color={color}>
        {t('subscription.tagline')}
      </Text>
    </>
  );
}

function OfferStatus({ status, onRetry }) {
  const { t } = useTranslation();
  const text = t(`subscription.offerStates.${status}`);
  if (status === 'loading') return <Button variant="neutral" isBusy label={text} />;
  return (
    <>
      <PurchaseNotice text={text} />
      {status !== 'notSold' && <Button label={t('common.retry')} onPress={onRetry} />}
    </>
  );
}

/** The paywall, as a whole page. Without a header, its gradient fills the top and holds a close button. */
export function PlusOffer({ header, isTab }) {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { status, offer, reloadOffer } = useOffer();
  const { runningAction, outcome, purchaseOffer, restorePurchase } = usePurchase();
  const terms = offer && {
    price: offer.price,
    period: t(`subscription.periods.${offer.periodUnit}`, { count: offer.periodCount }),
    store: t(`subscription.stores.${billing.store}`),
  };

  const footer = offer ? (
    <>
      <PurchaseOutcome outcome={outcome} />
      <Text variant="caption" align="center" maxFontSizeMultiplier={FOOTER_MAX_FONT_SCALE}>
        {t('subscription.renewalTerms')}
      </Text>
      <Button
        label={t('subscription.subscribe', terms)}
        isBusy={runningAction === 'purchase'}
        disabled={Boolean(runningAction)}
        onPress={() => purchaseOffer(offer)}
      />
    </>
  ) : (
    <OfferStatus status={status} onRetry={reloadOffer} />
  );
  const hero = !header && (
    <GradientHero zone="GO" capacity={70}>
      <Headline titleVariant="title" taglineVariant="body" />
    </GradientHero>
  );

  return (
    <Page header={header ?? <GradientHeader />} hero={hero} footer={footer} isTab={isTab}>
      {header && (
        <ZoneBackground zone="GO" capacity={70} style={styles.card}>
          <Headline titleVariant="cardTitle" taglineVariant="secondary" />
        </ZoneBackground>
      )}
      <PlusBenefits />
      {offer && (
        <Text variant="caption" align="center">
          {t('subscription.cancellationTerms', terms)}
        </Text>
      )}
      <LegalLinks>
        {offer && (
          <Button
            variant="quiet"
            isSmall
            label={t('subscription.restore')}
            isBusy={runningAction === 'restore'}
            disabled={Boolean(runningAction)}
            onPress={restorePurchase}
          />
        )}
      </LegalLinks>
    </Page>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.tiny, padding: SPACING.page, borderRadius: RADIUS.zoneCard },
});
