import { clampBrightness } from '../../domain/sensory';

export function formatBrightness(brightness, t) {
  return t('sensory.percent', { percent: Math.round(100 * clampBrightness(brightness)) });
}

/** Returns a line such as "20% brightness · low contrast · still · silent". */
export function describePreset({ brightness, contrast, reduceMotion, mute }, t) {
  return [
    t('sensory.traits.brightness', { level: formatBrightness(brightness, t) }),
    contrast === 'low' && t('sensory.traits.lowContrast'),
    reduceMotion && t('sensory.traits.still'),
    mute && t('sensory.traits.silent'),
  ]
    .filter(Boolean)
    .join(' · ');
}
