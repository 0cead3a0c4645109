export const DATA_SCREENS = {};
