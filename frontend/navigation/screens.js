// Each value loads a page's module when the page first opens, so that launch evaluates only what it shows.

export const SIGN_IN_SCREENS = {
  SignIn: () => require('../pages/SignIn/EmailPage').EmailPage,
  VerifyCode: () => require('../pages/SignIn/CodePage').CodePage,
};

const DIMENSION_SCREENS = {
  DimensionEditor: () => require('../pages/DimensionEditor/DimensionEditorPage').DimensionEditorPage,
};

/** The pages of each stage. A stage opens on its first page. */
export const SCREENS_BY_STAGE = {
  storageError: {
    StorageError: () => require('../pages/StorageError/StorageErrorPage').StorageErrorPage,
  },
  signedOut: {
    Welcome: () => require('../pages/Welcome/WelcomePage').WelcomePage,
  },
  onboarding: {
    Onboarding: () => require('../pages/Onboarding/OnboardingPage').OnboardingPage,
    ...DIMENSION_SCREENS,
  },
  member: {
    Tabs: () => require('./TabNavigator').TabNavigator,
    CheckIn: () => require('../pages/CheckIn/CheckInPage').CheckInPage,
    ZoneResult: () => require('../pages/ZoneResult/ZoneResultPage').ZoneResultPage,
    TaskEditor: () => require('../pages/TaskEditor/TaskEditorPage').TaskEditorPage,
    ...DIMENSION_SCREENS,
  },
};

/** The pages that every stage has. */
export const COMMON_SCREENS = {
  Support: () => require('../pages/Support/SupportPage').SupportPage,
};
