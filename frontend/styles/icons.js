// MaterialCommunityIcons names.

export const ZONE_ICONS = { GO: 'sail-boat', Caution: 'waves', Stop: 'anchor', unknown: 'weather-sunset-up' };

const DIMENSION_ICONS = {
  physical: 'heart-pulse',
  mental: 'head-lightbulb-outline',
  emotional: 'heart-outline',
  social: 'account-multiple-outline',
  environmental: 'home-outline',
  sensory: 'ear-hearing',
  pain: 'bandage',
  fatigue: 'battery-low',
};

export function getLoadIcon(isQuestTheme) {
  return isQuestTheme ? 'lightning-bolt' : 'silverware-spoon';
}

export function getDimensionIcon(dimensionId) {
  return DIMENSION_ICONS[dimensionId] ?? 'star-four-points-outline';
}
