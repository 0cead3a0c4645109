export const CONTACT_SCREENS = {};
