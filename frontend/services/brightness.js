export const brightness = {};
