export const FOCUS_SCREENS = {};
