export const SENSORY_SCREENS = {};
