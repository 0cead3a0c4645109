/** The icon and tone of each quest. */
export const QUEST_ICONS = {
  Facts: { icon: 'magnify', tone: 'GO' },
  Body: { icon: 'heart-pulse', tone: 'Caution' },
  Values: { icon: 'compass-outline', tone: 'Stop' },
  Capacity: { icon: 'battery-70', tone: 'neutral' },
};
