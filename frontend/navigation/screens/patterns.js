export const PATTERN_SCREENS = {};
