export const COMPANION_SCREENS = {};
