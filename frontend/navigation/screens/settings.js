export const SETTINGS_SCREENS = {
  Settings: () => require('../../pages/Settings/SettingsPage').SettingsPage,
};
