import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { getQuietHours } from '../../domain/contacts';
import { toTimeOfDay } from '../../domain/dates';
import { getWallClock } from '../../domain/timeZones';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../styles/tokens';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { PersonHeading } from './PersonHeading';
import { RequestStatus } from './RequestStatus';

/** A contact who cannot be asked now. The disabled button says why, at full contrast. */
export function UnavailableContactCard({ contact, availability: { status, availableAt }, request, failure }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const time = availableAt && toTimeOfDay(availableAt);
  const contactTime = availableAt && getWallClock(getQuietHours(contact).timezone, availableAt).timeOfDay;
  const reason = t(`contactRequest.unavailable.${status}`, { time });
  const contactTimeText = contactTime !== time && t('contactRequest.contactTime', { time: contactTime });

  return (
    <Card>
      <View style={styles.row}>
        <PersonHeading
          name={contact.name}
          detail={t(`contacts.roles.${contact.role}`)}
          style={styles.heading}
        />
        <View
          accessible
          role="button"
          aria-disabled
          aria-label={[contact.name, reason, contactTimeText].filter(Boolean).join(', ')}
          style={[styles.button, { backgroundColor: colors.surfaceVariant }]}
        >
          {availableAt && <Icon name="sleep" size={18} color={colors.textSecondary} />}
          <View style={styles.reason}>
            <Text variant="secondary">{reason}</Text>
            {contactTimeText && <Text variant="caption">{contactTimeText}</Text>}
          </View>
        </View>
      </View>
      <RequestStatus name={contact.name} request={status === 'quiet' && request} failure={failure} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.small },
  heading: { flexGrow: 100, maxWidth: '100%' },
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 14,
    paddingVertical: SPACING.tiny,
    borderRadius: RADIUS.round,
  },
  reason: { flexShrink: 1 },
});
