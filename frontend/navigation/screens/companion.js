export const COMPANION_SCREENS = {
  Companion: () => require('../../pages/Companion/CompanionPage').CompanionPage,
  CompanionSettings: () =>
    require('../../pages/CompanionSettings/CompanionSettingsPage').CompanionSettingsPage,
};
