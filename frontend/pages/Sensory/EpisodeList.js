import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { Note } from '../../components/Note';
import { PagedListCard } from '../../components/PagedListCard';
import { SectionHeader } from '../../components/SectionHeader';
import { PRESET_ICON } from '../../components/sensory/presetIcon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useToday } from '../../context/ClockContext';
import { useDeviceValue } from '../../context/DeviceValuesContext';
import { useHistory } from '../../context/RecordsContext';
import { useTheme } from '../../context/ThemeContext';
import { toDateString, toTimeOfDay } from '../../domain/dates';
import { getEpisodeMinutes } from '../../domain/sensory';
import { sortByField } from '../../domain/sorting';
import { usePresets } from '../../hooks/usePresets';
import { useRecordWriter } from '../../hooks/useRecordWriter';
import { formatRelativeDate } from '../../locales/formatDates';
import { SPACING } from '../../styles/tokens';
import { EpisodeNoteModal } from './EpisodeNoteModal';

const MINUTES_PER_HOUR = 60;

function describeStart({ at, localDate }, today, t) {
  const date = formatRelativeDate(localDate ?? toDateString(at), today);
  return t('sensory.episodes.start', { date: date[0].toUpperCase() + date.slice(1), time: toTimeOfDay(at) });
}

function describeDuration(episode, t) {
  const totalMinutes = getEpisodeMinutes(episode);
  if (totalMinutes === null) return null;
  if (totalMinutes === 0) return t('sensory.episodes.underOneMinute');
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  return t(hours > 0 ? 'sensory.episodes.hours' : 'sensory.episodes.minutes', { hours, minutes });
}

function EpisodeRow({ title, details, notes, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Touchable accessibilityHint={t('sensory.episodes.openHint')} onPress={onPress} style={styles.row}>
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        {Boolean(details) && <Text variant="caption">{details}</Text>}
        {Boolean(notes) && (
          <Text variant="secondary" color={colors.text} numberOfLines={3} style={styles.notes}>
            {t('common.quoted', { text: notes })}
          </Text>
        )}
      </View>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

export function EpisodeList() {
  const { t } = useTranslation();
  const today = useToday();
  const { deleteWithUndo } = useRecordWriter();
  const { presets } = usePresets();
  const activeEpisodeId = useDeviceValue('activePreset')?.episode.id;
  const { items, status } = useHistory('sensoryEpisode');
  const episodes = useMemo(() => sortByField(items, 'at').reverse(), [items]);
  const [openEpisode, setOpenEpisode] = useState(null);

  function renderEpisode(episode) {
    const duration =
      episode.id === activeEpisodeId ? t('sensory.episodes.inProgress') : describeDuration(episode, t);
    const presetName = presets.find(({ id }) => id === episode.presetId)?.name;
    return (
      <EpisodeRow
        key={episode.id}
        title={describeStart(episode, today, t)}
        details={[duration, presetName].filter(Boolean).join(' · ')}
        notes={episode.notes}
        onPress={() => setOpenEpisode(episode)}
      />
    );
  }

  function deleteOpenEpisode() {
    setOpenEpisode(null);
    deleteWithUndo('sensoryEpisode', openEpisode, t('sensory.episodes.deleted'));
  }

  return (
    <>
      <SectionHeader title={t('sensory.episodes.title')} />
      {episodes.length > 0 && <PagedListCard items={episodes} renderItem={renderEpisode} />}
      {episodes.length === 0 && status === 'loaded' && (
        <EmptyState
          icon={PRESET_ICON}
          tone="Stop"
          title={t('sensory.episodes.emptyTitle')}
          message={t('sensory.episodes.emptyMessage')}
        />
      )}
      {status === 'error' && <Note text={t('storage.historyFailed')} />}
      {openEpisode && (
        <EpisodeNoteModal
          visible
          autoFocus={false}
          episode={openEpisode}
          title={describeStart(openEpisode, today, t)}
          onClose={() => setOpenEpisode(null)}
        >
          <Button variant="danger" label={t('sensory.episodes.delete')} onPress={deleteOpenEpisode} />
        </EpisodeNoteModal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, paddingVertical: SPACING.gap },
  text: { flex: 1 },
  notes: { marginTop: SPACING.tiny },
});
