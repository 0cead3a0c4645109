import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Divider } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { countMissingFlares, findTypicalSeverity, summarizeLengths } from '../../../domain/flareAnalytics';
import { formatDuration } from '../../../locales/formatDuration';
import { SPACING } from '../../../styles/tokens';
import { CardTitle } from '../CardTitle';

function Figure({ title, value, detail }) {
  return (
    <View style={styles.figure}>
      <CardTitle>{title}</CardTitle>
      {Boolean(value) && (
        <Text variant="cardTitle" role={undefined}>
          {value}
        </Text>
      )}
      <Text variant="secondary">{detail}</Text>
    </View>
  );
}

function LengthFigure({ flares }) {
  const { t } = useTranslation();
  const { flareCount, median, minimum, maximum } = summarizeLengths(flares);
  const missingCount = countMissingFlares(flareCount);
  const title = t('flareAnalytics.lengthTitle');
  if (missingCount > 0)
    return <Figure title={title} detail={t('flareAnalytics.lengthWaiting', { count: missingCount })} />;
  const detail = t('flareAnalytics.lengthDetail', {
    count: flareCount,
    minimum: formatDuration(minimum),
    maximum: formatDuration(maximum),
  });
  return <Figure title={title} value={formatDuration(median)} detail={detail} />;
}

/** The median length and severity of at least MIN_FLARE_COUNT flares. */
export function TypicalFlareCard({ flares }) {
  const { t } = useTranslation();
  const { severity, flareCount } = findTypicalSeverity(flares);
  return (
    <Card>
      <LengthFigure flares={flares} />
      <Divider />
      <Figure
        title={t('flareAnalytics.severityTitle')}
        value={t('flares.severity', { severity })}
        detail={t('flareAnalytics.severityDetail', {
          description: t(`flares.severities.${severity}`),
          count: flareCount,
          total: flares.length,
        })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: { gap: SPACING.tiny },
});
