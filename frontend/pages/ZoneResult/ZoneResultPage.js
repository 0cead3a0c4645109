import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Icon } from '../../components/Icon';
import { GradientHeader, GradientHero } from '../../components/layout/GradientHero';
import { Page } from '../../components/layout/Page';
import { ZonePickerModal } from '../../components/modals/ZonePickerModal';
import { Text } from '../../components/Text';
import { DimensionTiles } from '../../components/zone/DimensionTiles';
import { RecoveryActions } from '../../components/zone/RecoveryActions';
import { useItem } from '../../context/RecordsContext';
import { useTheme } from '../../context/ThemeContext';
import { saveItem } from '../../domain/changes';
import { computeCapacity, getEffectiveZone } from '../../domain/zone';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRecordWriter } from '../../hooks/useRecordWriter';
import { useTodayItems } from '../../hooks/useTodayItems';
import { ZONE_ICONS } from '../../styles/icons';
import { useCloseOnLaterDate } from './useCloseOnLaterDate';
import { ZoneReasons } from './ZoneReasons';

// Stands in when another phone deletes the check-in while this page is open.
const EMPTY_CHECK_IN = { answers: [], dimensionScores: {} };

export function ZoneResultPage({ navigation, route }) {
  const { t } = useTranslation();
  const { write } = useRecordWriter();
  const [isPickingZone, setIsPickingZone] = useState(false);
  const checkIn = useItem('checkIn', route.params.checkInId) ?? EMPTY_CHECK_IN;
  const hasChosenAction = useTodayItems('recoveryActionUse').some(({ at }) => at >= checkIn.at);
  const zone = getEffectiveZone(checkIn);
  const zoneName = zone ?? 'unknown';
  const heroColors = useTheme().colors.zoneCards[zoneName];
  const hasRecoveryActions = zone === 'Caution' || zone === 'Stop';
  const leaveLabel = t(hasRecoveryActions && !hasChosenAction ? 'common.notNow' : 'zoneResult.toToday');
  const goToToday = () => navigation.popTo('Tabs', { screen: 'Today' });

  useCloseOnLaterDate();
  useAnnouncement(t(`zones.${zoneName}`));

  return (
    <Page
      header={<GradientHeader exit="none" />}
      hero={
        <GradientHero zone={zone} capacity={computeCapacity(checkIn) ?? undefined} contentStyle={styles.hero}>
          <Icon name={ZONE_ICONS[zoneName]} size={56} color={heroColors.accent} />
          <Text variant="display" color={heroColors.text} align="center">
            {t(`zones.${zoneName}`)}
          </Text>
          <Text color={heroColors.text} align="center">
            {t(`zoneResult.messages.${zoneName}`)}
          </Text>
        </GradientHero>
      }
      footer={
        <>
          {zone === 'Stop' ? (
            <Button icon="lifebuoy" label={t('support.open')} onPress={() => navigation.replace('Support')} />
          ) : (
            <Button
              variant={zone === 'Caution' ? 'neutral' : 'primary'}
              label={leaveLabel}
              onPress={goToToday}
            />
          )}
          <ButtonRow>
            {zone === 'Stop' && <Button variant="quiet" label={leaveLabel} onPress={goToToday} />}
            {checkIn.id && (
              <Button
                variant="quiet"
                label={t(zone ? 'zoneResult.doesNotFit' : 'zoneResult.chooseZone')}
                onPress={() => setIsPickingZone(true)}
              />
            )}
          </ButtonRow>
        </>
      }
    >
      <DimensionTiles dimensionScores={checkIn.dimensionScores} />
      <ZoneReasons checkIn={checkIn} />
      {hasRecoveryActions && <RecoveryActions zone={zone} />}
      <ZonePickerModal
        visible={isPickingZone}
        onClose={() => setIsPickingZone(false)}
        value={zone}
        onChange={(selectedZone) => write([saveItem('checkIn', { ...checkIn, selectedZone })])}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center' },
});
