export const PRESET_ICON = 'weather-night';
