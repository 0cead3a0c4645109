import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { OptionGroup } from '../../components/inputs/OptionGroup';
import { LightStatusBar } from '../../components/layout/LightStatusBar';
import { Note } from '../../components/Note';
import { CrisisLines } from '../../components/support/CrisisLines';
import { Text } from '../../components/Text';
import { ZoneBackground } from '../../components/zone/ZoneBackground';
import { useDeviceValue } from '../../context/DeviceValuesContext';
import { useTheme } from '../../context/ThemeContext';
import { RADIUS, SPACING } from '../../styles/tokens';

const YOUTH_TAGS = ['youth'];
// The name is one word, which a larger scale would break on a narrow phone.
const MAX_NAME_FONT_SCALE = 1.4;

export function WelcomePage({ navigation }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [isAdult, setIsAdult] = useState(null);
  const [hasTriedToContinue, setHasTriedToContinue] = useState(false);
  const hasInvite = Boolean(useDeviceValue('pendingInvite'));
  const heroColors = colors.zoneCards.GO;

  return (
    <ScrollView
      bounces={false}
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={styles.page}
    >
      <LightStatusBar />
      <ZoneBackground zone="GO" capacity={80} style={[styles.hero, { paddingTop: insets.top + 72 }]}>
        <Icon name="sail-boat" size={76} color={heroColors.accent} />
        <Text variant="display" maxFontSizeMultiplier={MAX_NAME_FONT_SCALE} color={heroColors.text}>
          {t('welcome.name')}
        </Text>
        <Text color={heroColors.text} style={styles.tagline}>
          {t(hasInvite ? 'welcome.inviteTagline' : 'welcome.tagline')}
        </Text>
      </ZoneBackground>

      <View
        style={[
          styles.sheet,
          { backgroundColor: colors.background, paddingBottom: insets.bottom + SPACING.page },
        ]}
      >
        <Text variant="section">{t('welcome.ageQuestion')}</Text>
        <OptionGroup
          isLabelHidden
          label={t('welcome.ageQuestion')}
          options={[
            { value: true, label: t('welcome.yes') },
            { value: false, label: t('welcome.no') },
          ]}
          value={isAdult}
          onChange={setIsAdult}
          error={hasTriedToContinue && isAdult === null && { key: 'welcome.ageRequired' }}
        />
        {isAdult === false ? (
          <>
            <Text variant="cardTitle">{t('welcome.underAgeTitle')}</Text>
            <Text>{t('welcome.underAgeMessage')}</Text>
            <CrisisLines identityTags={YOUTH_TAGS} />
          </>
        ) : (
          <>
            <Note text={t('welcome.notTherapy')} />
            <Button
              label={t('welcome.signIn')}
              onPress={() => (isAdult ? navigation.navigate('SignIn') : setHasTriedToContinue(true))}
            />
          </>
        )}
        <Button
          variant="link"
          tone="Stop"
          icon="lifebuoy"
          label={t('welcome.support')}
          onPress={() => navigation.navigate('Support')}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  hero: { flexGrow: 1, gap: SPACING.gap, paddingHorizontal: 28, paddingBottom: 64 },
  tagline: { maxWidth: 260, fontSize: 20, lineHeight: 28 },
  sheet: {
    gap: SPACING.gap,
    marginTop: -RADIUS.zoneCard,
    paddingHorizontal: SPACING.page,
    paddingTop: SPACING.large,
    borderTopLeftRadius: RADIUS.zoneCard,
    borderTopRightRadius: RADIUS.zoneCard,
  },
});
