export const SETTINGS_SCREENS = {
  Settings: () => require('../../pages/Settings/SettingsPage').SettingsPage,
  DimensionSettings: () => require('../../pages/Settings/checkInPages').DimensionSettingsPage,
  ReminderSettings: () => require('../../pages/Settings/checkInPages').ReminderSettingsPage,
  RecoverySettings: () => require('../../pages/Settings/checkInPages').RecoverySettingsPage,
  LoadBudget: () => require('../../pages/Settings/LoadBudgetPage').LoadBudgetPage,
  SyncStatus: () => require('../../pages/SyncStatus/SyncStatusPage').SyncStatusPage,
  Privacy: () => require('../../pages/Privacy/PrivacyPage').PrivacyPage,
};
