export const PLANNING_SCREENS = {};
