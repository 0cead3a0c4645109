export const FOCUS_SCREENS = {
  DaySettings: () => require('../../pages/DaySettings/DaySettingsPage').DaySettingsPage,
};
