export const browserBrightness = {};
