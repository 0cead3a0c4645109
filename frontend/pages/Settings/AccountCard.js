import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { TextModal } from '../../components/modals/TextModal';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { ZoneBackground } from '../../components/zone/ZoneBackground';
import { useUser } from '../../context/RecordsContext';
import { useSession } from '../../context/SessionContext';
import { useTheme } from '../../context/ThemeContext';
import { getLimits } from '../../domain/validation';
import { useRecordWriter } from '../../hooks/useRecordWriter';
import { RADIUS, SPACING } from '../../styles/tokens';

/** Shows the member's name and email, and edits the name. */
export function AccountCard() {
  const { t } = useTranslation();
  const { text: textColor } = useTheme().colors.zoneCards.unknown;
  const { displayName } = useUser();
  const { session } = useSession();
  const { updateUser } = useRecordWriter();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <Touchable
        aria-label={displayName ? t('settings.name.edit', { name: displayName }) : t('settings.name.add')}
        accessibilityHint={session?.email}
        onPress={() => setIsEditing(true)}
      >
        <ZoneBackground style={styles.card}>
          <View style={styles.text}>
            <Text variant="cardTitle" role={undefined} color={textColor}>
              {displayName || t('settings.name.add')}
            </Text>
            <Text variant="secondary" color={textColor}>
              {session?.email}
            </Text>
          </View>
          <Icon name="pencil-outline" color={textColor} />
        </ZoneBackground>
      </Touchable>
      <TextModal
        visible={isEditing}
        onClose={() => setIsEditing(false)}
        title={t('settings.name.title')}
        label={t('onboarding.name.label')}
        hint={t('onboarding.name.hint')}
        autoComplete="given-name"
        initialText={displayName}
        limits={getLimits('user').displayName}
        onSave={(name) => updateUser({ displayName: name })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    padding: SPACING.page,
    borderRadius: RADIUS.zoneCard,
  },
  text: { flex: 1, gap: SPACING.tiny },
});
