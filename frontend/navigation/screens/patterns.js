export const PATTERN_SCREENS = {
  HistoryDay: () => require('../../pages/Patterns/history/HistoryDayPage').HistoryDayPage,
  HistoryDays: () => require('../../pages/Patterns/history/HistoryDaysPage').HistoryDaysPage,
  FlareLog: () => require('../../pages/Patterns/flares/FlareLogPage').FlareLogPage,
  FlareEditor: () => require('../../pages/Patterns/flares/FlareEditorPage').FlareEditorPage,
  FlareAnalytics: () => require('../../pages/Patterns/analytics/FlareAnalyticsPage').FlareAnalyticsPage,
  WhatHelps: () => require('../../pages/Patterns/analytics/WhatHelpsPage').WhatHelpsPage,
};
