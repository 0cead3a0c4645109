import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { toTimeOfDay } from '../../domain/dates';
import { useChangeAnnouncement } from '../../hooks/useAnnouncement';
import { RADIUS, SPACING } from '../../styles/tokens';
import { Icon } from '../Icon';
import { Text } from '../Text';

const ANSWER_ICONS = { here: 'hand-heart-outline', later: 'clock-outline', unavailable: 'message-outline' };

function describeStatus({ name, request, failure }, t) {
  if (failure) {
    const { key, ...parameters } = failure;
    const detail = t(key, { name, ...parameters });
    return { icon: 'message-off-outline', tone: 'Caution', title: t('contactRequest.notSent'), detail };
  }
  if (!request.answer) {
    const title = t('contactRequest.sentAt', { time: toTimeOfDay(request.at) });
    return { icon: 'check', tone: 'neutral', title, detail: t('contactRequest.awaitingAnswer') };
  }
  return {
    icon: ANSWER_ICONS[request.answer],
    tone: request.answer === 'here' ? 'GO' : 'neutral',
    title: t('common.quoted', { text: t(`contactRequest.answers.${request.answer}`) }),
    detail: t('contactRequest.answeredAt', { name, time: toTimeOfDay(request.answeredAt) }),
  };
}

function StatusPanel({ icon, tone, title, detail }) {
  const { text, container } = useTheme().colors.tones[tone];
  return (
    <View accessible style={[styles.panel, { backgroundColor: container }]}>
      <Icon name={icon} color={text} />
      <View style={styles.text}>
        <Text variant="bodyStrong" color={text}>
          {title}
        </Text>
        <Text variant="secondary" color={text}>
          {detail}
        </Text>
      </View>
    </View>
  );
}

/** Shows the failure, or whether request was answered, and announces each change. */
export function RequestStatus({ name, request, failure }) {
  const { t } = useTranslation();
  const status = (request || failure) && describeStatus({ name, request, failure }, t);
  useChangeAnnouncement(status ? `${status.title}. ${status.detail}` : '');

  return status ? <StatusPanel {...status} /> : null;
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', gap: SPACING.gap, padding: SPACING.gap, borderRadius: RADIUS.option },
  text: { flex: 1 },
});
