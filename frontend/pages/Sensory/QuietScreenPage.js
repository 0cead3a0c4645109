import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Icon } from '../../components/Icon';
import { Page } from '../../components/layout/Page';
import { PageHeader } from '../../components/layout/PageHeader';
import { CommunicationCardRow } from '../../components/sensory/CommunicationCardRow';
import { PRESET_ICON } from '../../components/sensory/presetIcon';
import { Text } from '../../components/Text';
import { useItem } from '../../context/RecordsContext';
import { useTheme } from '../../context/ThemeContext';
import { useSensoryEpisode } from '../../hooks/useSensoryEpisode';
import { SPACING } from '../../styles/tokens';
import { BrightnessCard } from './BrightnessCard';
import { describePreset } from './describePreset';
import { EpisodeNoteModal } from './EpisodeNoteModal';

/** Opens when an episode starts, and closes when it ends. Closing the page leaves the preset on. */
export function QuietScreenPage({ navigation }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { activePreset, endEpisode, updateActivePreset } = useSensoryEpisode();
  const episode = useItem('sensoryEpisode', activePreset?.episode.id) ?? activePreset?.episode;
  const [isWritingNote, setIsWritingNote] = useState(false);
  const hasEnded = !activePreset;

  // The episode can also end on a page above this one, such as Support.
  useFocusEffect(
    useCallback(() => {
      if (hasEnded) navigation.goBack();
    }, [hasEnded, navigation]),
  );
  if (hasEnded) return null;

  return (
    <Page
      header={<PageHeader title={activePreset.name} exit="close" hasPresetBar={false} />}
      footer={
        <>
          <Button
            variant="neutral"
            label={t('sensory.quiet.end')}
            accessibilityHint={t('sensory.turnOffLabel')}
            onPress={endEpisode}
          />
          <ButtonRow>
            <Button variant="quiet" label={t('sensory.quiet.keepOn')} onPress={() => navigation.goBack()} />
            <Button
              variant="quiet"
              label={t(episode.notes ? 'sensory.quiet.editNote' : 'sensory.quiet.addNote')}
              onPress={() => setIsWritingNote(true)}
            />
          </ButtonRow>
        </>
      }
    >
      <View style={styles.message}>
        <Icon name={PRESET_ICON} size={72} color={colors.textSecondary} />
        <Text variant="title" align="center" style={styles.heading}>
          {t('sensory.quiet.heading')}
        </Text>
        <Text variant="secondary" align="center">
          {describePreset(activePreset, t)}
        </Text>
      </View>
      <BrightnessCard
        value={activePreset.brightness}
        onChange={(brightness) => updateActivePreset({ brightness })}
      />
      <CommunicationCardRow />
      <EpisodeNoteModal
        episode={episode}
        visible={isWritingNote}
        onClose={() => setIsWritingNote(false)}
        title={t('sensory.episodes.current')}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: SPACING.small, paddingVertical: 36 },
  heading: { maxWidth: 300 },
});
