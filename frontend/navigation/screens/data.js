export const DATA_SCREENS = {
  Export: () => require('../../pages/Export/ExportPage').ExportPage,
  Report: () => require('../../pages/Report/ReportPage').ReportPage,
  Import: () => require('../../pages/Import/ImportPage').ImportPage,
  TodoistPreview: () => require('../../pages/TodoistPreview/TodoistPreviewPage').TodoistPreviewPage,
  DeleteAccount: () => require('../../pages/DeleteAccount/DeleteAccountPage').DeleteAccountPage,
};
