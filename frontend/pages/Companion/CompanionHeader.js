import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { PageHeader } from '../../components/layout/PageHeader';
import { Text } from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import { SPACING } from '../../styles/tokens';

// The banner does not scroll, so its text grows less than the conversation's.
const MAX_FONT_SCALE = 1.3;

/** The page header, and the banner that stays visible in every state. */
export function CompanionHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { text: color } = useTheme().colors.tones.GO;
  const settingsButton = (
    <IconButton
      icon="tune-variant"
      label={t('companion.settings.title')}
      onPress={() => navigation.navigate('CompanionSettings')}
    />
  );
  return (
    <>
      <PageHeader title={t('companion.title')} actions={settingsButton} />
      <Card tone="GO" style={styles.banner}>
        <Icon name="mirror" color={color} />
        <Text variant="secondary" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.text}>
          {t('companion.banner')}
        </Text>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.page,
    marginBottom: SPACING.gap,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
