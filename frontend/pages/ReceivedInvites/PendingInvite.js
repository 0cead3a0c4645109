import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { FieldError } from '../../components/inputs/Field';
import { Note } from '../../components/Note';
import { Text } from '../../components/Text';
import { ZoneBackground } from '../../components/zone/ZoneBackground';
import { useTheme } from '../../context/ThemeContext';
import { RADIUS, SPACING } from '../../styles/tokens';
import { useInviteResponse } from './useInviteResponse';

const TERM_ICONS = {
  messages: 'message-outline',
  answers: 'clock-outline',
  quietHours: 'sleep',
  stop: 'exit-to-app',
};

export function PendingInvite({ invite: { id, memberName: name, role } }) {
  const { t } = useTranslation();
  const heroColors = useTheme().colors.zoneCards.GO;
  const { respond, isBusy, error } = useInviteResponse(id);
  return (
    <>
      <ZoneBackground zone="GO" capacity={40} style={styles.hero}>
        <Icon name="hand-heart-outline" size={44} color={heroColors.accent} />
        <Text variant="cardTitle" color={heroColors.text}>
          {t('receivedInvites.pendingTitle', { name, role: t(`receivedInvites.roles.${role}`) })}
        </Text>
        <Text color={heroColors.text}>{t(`receivedInvites.roleDetails.${role}`)}</Text>
      </ZoneBackground>
      <Card>
        {Object.entries(TERM_ICONS).map(([term, icon]) => (
          <Note key={term} icon={icon} text={t(`receivedInvites.terms.${term}`)} />
        ))}
        <FieldError error={error} />
        {['accept', 'decline'].map((action) => (
          <Button
            key={action}
            variant={action === 'accept' ? 'primary' : 'neutral'}
            label={t(`receivedInvites.${action}`)}
            aria-label={`${t(`receivedInvites.${action}`)}, ${name}`}
            disabled={isBusy}
            onPress={() => respond(action)}
          />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { gap: SPACING.small, padding: SPACING.page, paddingBottom: 28, borderRadius: RADIUS.zoneCard },
});
