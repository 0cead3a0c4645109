export const SENSORY_SCREENS = {
  SensoryEpisodes: () => require('../../pages/Sensory/SensoryPage').SensoryPage,
  QuietScreen: () => require('../../pages/Sensory/QuietScreenPage').QuietScreenPage,
  PresetEditor: () => require('../../pages/Sensory/PresetEditorPage').PresetEditorPage,
};
