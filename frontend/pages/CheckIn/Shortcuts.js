import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Note } from '../../components/Note';
import { Text } from '../../components/Text';
import { useToday } from '../../context/ClockContext';
import { ZONES } from '../../domain/zone';
import { useChangeAnnouncement } from '../../hooks/useAnnouncement';
import { formatRelativeDate } from '../../locales/formatDates';
import { ZONE_ICONS } from '../../styles/icons';
import { SPACING } from '../../styles/tokens';

/** The first page's ways past the questions. onCopyAnswers is undefined when there are none to copy. */
export function Shortcuts({ copiedFromDate, disabled, onPickZone, onCopyAnswers }) {
  const { t } = useTranslation();
  const today = useToday();
  const copiedMessage =
    copiedFromDate && t('checkIn.answersCopied', { date: formatRelativeDate(copiedFromDate, today) });
  useChangeAnnouncement(copiedMessage);
  return (
    <View style={styles.container}>
      <Text variant="secondary">{t('checkIn.pickZone')}</Text>
      <View style={styles.zones}>
        {ZONES.map((zone) => (
          <Button
            key={zone}
            variant="tonal"
            tone={zone}
            isSmall
            icon={ZONE_ICONS[zone]}
            label={t(`zones.${zone}`)}
            aria-label={t('checkIn.pickZoneLabel', { zone: t(`zones.${zone}`) })}
            disabled={disabled}
            onPress={() => onPickZone(zone)}
            style={styles.zone}
          />
        ))}
      </View>
      {onCopyAnswers && (
        <Button
          variant="neutral"
          isSmall
          icon="history"
          label={t('checkIn.copyAnswers')}
          onPress={onCopyAnswers}
        />
      )}
      {Boolean(copiedMessage) && <Note icon="history" text={copiedMessage} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.small },
  zones: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  zone: { flexGrow: 1, paddingHorizontal: SPACING.small },
});
