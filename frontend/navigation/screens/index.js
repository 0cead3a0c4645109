// Each value loads a page's module when the page first opens, so that launch evaluates only what it shows.
import { COMPANION_SCREENS } from './companion';
import { CONTACT_SCREENS, RECEIVED_INVITE_SCREENS } from './contacts';
import { DATA_SCREENS } from './data';
import { DECIDE_SCREENS } from './decide';
import { FOCUS_SCREENS } from './focus';
import { PATTERN_SCREENS } from './patterns';
import { PLANNING_SCREENS } from './planning';
import { SENSORY_SCREENS } from './sensory';
import { SETTINGS_SCREENS } from './settings';
import { SUBSCRIPTION_SCREENS } from './subscription';

export const SIGN_IN_SCREENS = {
  SignIn: () => require('../../pages/SignIn/EmailPage').EmailPage,
  VerifyCode: () => require('../../pages/SignIn/CodePage').CodePage,
};

const DIMENSION_SCREENS = {
  DimensionEditor: () => require('../../pages/DimensionEditor/DimensionEditorPage').DimensionEditorPage,
};

const ONBOARDING_SCREENS = {
  Onboarding: () => require('../../pages/Onboarding/OnboardingPage').OnboardingPage,
  ...DIMENSION_SCREENS,
};

/** The pages of each stage. A stage opens on its first page. */
export const SCREENS_BY_STAGE = {
  storageError: {
    StorageError: () => require('../../pages/StorageError/StorageErrorPage').StorageErrorPage,
  },
  signedOut: {
    Welcome: () => require('../../pages/Welcome/WelcomePage').WelcomePage,
  },
  onboarding: ONBOARDING_SCREENS,
  // An account that was invited and has not set up the planner.
  contact: { ...RECEIVED_INVITE_SCREENS, ...ONBOARDING_SCREENS, DeleteAccount: DATA_SCREENS.DeleteAccount },
  member: {
    Tabs: () => require('../TabNavigator').TabNavigator,
    CheckIn: () => require('../../pages/CheckIn/CheckInPage').CheckInPage,
    ZoneResult: () => require('../../pages/ZoneResult/ZoneResultPage').ZoneResultPage,
    TaskEditor: () => require('../../pages/TaskEditor/TaskEditorPage').TaskEditorPage,
    ...COMPANION_SCREENS,
    ...CONTACT_SCREENS,
    ...DATA_SCREENS,
    ...DECIDE_SCREENS,
    ...FOCUS_SCREENS,
    ...PATTERN_SCREENS,
    ...PLANNING_SCREENS,
    ...SENSORY_SCREENS,
    ...SETTINGS_SCREENS,
    ...SUBSCRIPTION_SCREENS,
    ...DIMENSION_SCREENS,
  },
};

/** The pages that every stage has. */
export const COMMON_SCREENS = {
  Support: () => require('../../pages/Support/SupportPage').SupportPage,
};
