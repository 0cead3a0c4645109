export const FOCUS_SCREENS = {
  DaySettings: () => require('../../pages/DaySettings/DaySettingsPage').DaySettingsPage,
  FocusSession: () => require('../../pages/FocusSession/FocusSessionPage').FocusSessionPage,
};
