import { useTranslation } from 'react-i18next';
import { useSensoryEpisode } from '../../hooks/useSensoryEpisode';
import { ListCard } from '../Card';
import { ListRow } from '../ListRow';
import { PRESET_ICON } from './presetIcon';

/** A card that applies the default preset, or reopens the quiet screen while one is on. */
export function QuietScreenRow() {
  const { t } = useTranslation();
  const { activePreset, defaultPreset, startEpisode } = useSensoryEpisode();
  return (
    <ListCard>
      <ListRow
        icon={PRESET_ICON}
        tone="Stop"
        title={t(activePreset ? 'sensory.reopen' : 'sensory.start')}
        subtitle={t('sensory.yourPreset', { name: (activePreset ?? defaultPreset).name })}
        onPress={() => startEpisode()}
      />
    </ListCard>
  );
}
