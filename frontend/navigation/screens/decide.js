export const DECIDE_SCREENS = {};
