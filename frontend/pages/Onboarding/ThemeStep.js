import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { ChoiceList } from '../../components/inputs/ChoiceList';
import { Note } from '../../components/Note';
import { Text } from '../../components/Text';
import { ZoneBackground } from '../../components/zone/ZoneBackground';
import { useUser } from '../../context/RecordsContext';
import { useTheme } from '../../context/ThemeContext';
import { useChangeAnnouncement } from '../../hooks/useAnnouncement';
import { useRecordWriter } from '../../hooks/useRecordWriter';
import { useSubscription } from '../../hooks/useSubscription';
import { QUEST_LANGUAGE, STANDARD_LANGUAGE } from '../../locales/i18n';
import { getLoadIcon } from '../../styles/icons';
import { RADIUS, SPACING } from '../../styles/tokens';
import { Meter } from '../Today/Meter';

const EXAMPLE = { capacity: 72, remaining: 3, budget: 4 };

/** An example of Today's zone card in theme's wording, whatever the subscription. */
function ThemePreview({ theme }) {
  const { t, i18n } = useTranslation();
  const cardColors = useTheme().colors.zoneCards.Caution;
  const isQuestTheme = theme === 'quest';
  const translateInTheme = i18n.getFixedT(isQuestTheme ? QUEST_LANGUAGE : STANDARD_LANGUAGE);
  const { capacity, remaining, budget } = EXAMPLE;
  const headline = translateInTheme('today.headlines.Caution');
  useChangeAnnouncement(headline);
  return (
    <ZoneBackground zone="Caution" capacity={capacity} style={styles.card}>
      <View style={styles.top}>
        <View style={styles.headline}>
          <Text variant="captionStrong" color={cardColors.accent}>
            {t('questTheme.example')}
          </Text>
          <Text variant="section" color={cardColors.text}>
            {headline}
          </Text>
        </View>
        <Icon name="waves" size={40} color={cardColors.accent} />
      </View>
      <Meter
        icon="heart"
        label={translateInTheme('today.capacity')}
        valueText={String(capacity)}
        fraction={capacity / 100}
        cardColors={cardColors}
      />
      <Meter
        icon={getLoadIcon(isQuestTheme)}
        label={translateInTheme('today.loadLeft')}
        valueText={t('today.loadFraction', { remaining, budget })}
        fraction={remaining / budget}
        cardColors={cardColors}
      />
    </ZoneBackground>
  );
}

export function ThemeStep() {
  const { t } = useTranslation();
  const { theme } = useUser();
  const { canEdit } = useSubscription();
  const { updateUser } = useRecordWriter();
  const options = [
    {
      value: 'standard',
      icon: 'sail-boat',
      title: t('questTheme.standard'),
      subtitle: t('questTheme.standardDetail'),
    },
    {
      value: 'quest',
      icon: 'sword',
      tone: 'Caution',
      title: t('questTheme.questWithBadge'),
      subtitle: t('subscription.benefits.quest.detail'),
    },
  ];
  return (
    <>
      <ChoiceList
        label={t('questTheme.label')}
        options={options}
        value={theme}
        onChange={(newTheme) => updateUser({ theme: newTheme })}
      />
      <ThemePreview theme={theme} />
      {theme === 'quest' && !canEdit && <Note text={t('questTheme.startsWithPlus')} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: SPACING.page, borderRadius: RADIUS.zoneCard },
  top: { flexDirection: 'row', gap: SPACING.gap },
  headline: { flex: 1, gap: SPACING.tiny },
});
