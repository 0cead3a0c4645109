export const DECIDE_SCREENS = {
  Decide: () => require('../../pages/Decide/DecidePage').DecidePage,
  Decision: () => require('../../pages/Decide/DecisionPage').DecisionPage,
  SpinnerEditor: () => require('../../pages/Decide/SpinnerEditorPage').SpinnerEditorPage,
};
