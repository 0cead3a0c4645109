import { useTranslation } from 'react-i18next';
import { useSensoryEpisode } from '../../hooks/useSensoryEpisode';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { PRESET_ICON } from './presetIcon';

/** Applies the default preset and logs an episode in one tap. */
export function SensoryButton({ style }) {
  const { t } = useTranslation();
  const { startEpisode } = useSensoryEpisode();
  return (
    <Button
      variant="tonal"
      tone="Stop"
      icon={PRESET_ICON}
      label={t('sensory.button')}
      accessibilityHint={t('sensory.buttonHint')}
      onPress={() => startEpisode()}
      style={style}
    />
  );
}

/** The same action, for a header. */
export function SensoryIconButton() {
  const { t } = useTranslation();
  const { startEpisode } = useSensoryEpisode();
  return (
    <IconButton
      icon={PRESET_ICON}
      label={t('sensory.headerButton')}
      accessibilityHint={t('sensory.buttonHint')}
      onPress={() => startEpisode()}
    />
  );
}
