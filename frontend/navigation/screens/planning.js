export const PLANNING_SCREENS = {
  OpenTasks: () => require('../../pages/Tasks/OpenTasksPage').OpenTasksPage,
  CompletedTasks: () => require('../../pages/Tasks/CompletedTasksPage').CompletedTasksPage,
  ProjectEditor: () => require('../../pages/Projects/ProjectEditorPage').ProjectEditorPage,
  MiniGoalEditor: () => require('../../pages/Projects/MiniGoalEditorPage').MiniGoalEditorPage,
};
