import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { readTodoistRows } from '../domain/todoist/rows';
import { i18n } from '../locales/i18n';
import { buildCheckIn, buildRecoveryAction, buildTask } from '../test/builders';
import { buildContact, buildReceivedInvite } from '../test/contactBuilders';
import { createMemoryStorage } from '../test/memoryStorage';
import { openRoute } from '../test/openRoute';
import { buildFlare } from '../test/patternBuilders';
import { buildMiniGoal, buildProject } from '../test/projectBuilders';
import { pressControl, renderApp } from '../test/renderApp';
import { TEST_NOW, TEST_TODAY } from '../test/testServices';
import { COMMON_SCREENS, SCREENS_BY_STAGE, SIGN_IN_SCREENS } from './screens';
import { TABS } from './TabNavigator';

// An icon's glyph is text too, so a name needs a letter or a digit.
const NAME_PATTERN = /[\p{L}\p{N}]/u;

const checkIn = buildCheckIn({ at: TEST_NOW, zone: 'Caution' });
const task = buildTask({ urgent: true });
const project = buildProject();
const invite = buildReceivedInvite({ state: 'accepted' });
const todoistRows = readTodoistRows(new TextEncoder().encode('TYPE,CONTENT\ntask,Water the ferns'));

const MEMBER = {
  user: { subscription: 'active', companionOptIn: true, region: 'US' },
  routes: { 'GET /received-invites': () => ({ invites: [invite] }) },
  changes: [
    checkIn,
    task,
    project,
    buildMiniGoal(project),
    buildRecoveryAction(),
    buildContact(),
    buildFlare({ start: '2027-02-08T08:00' }),
  ],
};
const SIGNED_OUT = { isSignedOut: true };
const UNREADABLE_STORAGE = {
  isSignedOut: true,
  services: {
    secureStorage: { ...createMemoryStorage(), getItem: () => Promise.reject(new Error('read failed')) },
  },
};

const SCREENS = Object.assign({}, COMMON_SCREENS, SIGN_IN_SCREENS, ...Object.values(SCREENS_BY_STAGE));

/** The routes that need `params`, a `prepare` step, or renderApp `options` other than MEMBER. */
const SETUPS = {
  HistoryDay: { params: { date: TEST_TODAY } },
  HistoryDays: { params: { startDate: '2027-02-01', endDate: TEST_TODAY } },
  MiniGoalEditor: { params: { projectId: project.id } },
  Onboarding: { options: { user: { onboardingCompleted: false } } },
  OwnQuietHours: { params: { inviteId: invite.id } },
  Paywall: { options: {} },
  ProjectEditor: { params: { projectId: project.id } },
  QuietScreen: { prepare: () => pressControl(i18n.t('sensory.headerButton')) },
  SignIn: { options: SIGNED_OUT },
  StorageError: { options: UNREADABLE_STORAGE },
  TaskEditor: { params: { taskId: task.id } },
  TodoistPreview: { params: { fileName: 'Home.csv', rows: todoistRows } },
  VerifyCode: { options: SIGNED_OUT, params: { email: 'sam@example.test' } },
  Welcome: { options: SIGNED_OUT },
  ZoneResult: { params: { checkInId: checkIn.id } },
};

function isControl({ type, props }) {
  return typeof type === 'string' && (type === 'TextInput' || Boolean(props.onClick || props.onPress));
}

function getText(element) {
  return typeof element === 'string' ? element : element.children.map(getText).join('');
}

function hasAccessibleAncestor({ parent }) {
  if (!parent) return false;
  return (typeof parent.type === 'string' && parent.props.accessible) || hasAccessibleAncestor(parent);
}

/** Returns what keeps a screen reader from using control, or null. */
function findFault(control) {
  const { role, accessibilityRole, accessibilityLabel, 'aria-label': ariaLabel } = control.props;
  const label = ariaLabel ?? accessibilityLabel;
  if (hasAccessibleAncestor(control)) return 'inside an accessible element';
  if (control.type === 'TextInput') return NAME_PATTERN.test(label ?? '') ? null : 'no label';
  if (!role && !accessibilityRole) return 'no role';
  return NAME_PATTERN.test(label ?? getText(control)) ? null : 'no name';
}

/** Checks the controls of Page, which must be open and must not have crashed. */
function expectUsableControls(Page) {
  const controls = screen
    .UNSAFE_getByType(Page)
    .findAll(isControl)
    .filter((control) => !isHiddenFromAccessibility(control));
  const faults = controls
    .filter(findFault)
    .map((control) => `${findFault(control)}: <${control.type}> ${getText(control)}`);

  expect(controls).not.toHaveLength(0);
  expect(faults).toEqual([]);
}

test.each(Object.keys(SCREENS))('every control of the route %s has a role and a name', async (name) => {
  const { options = MEMBER, params, prepare } = SETUPS[name] ?? {};
  await renderApp(options);
  await prepare?.();

  await openRoute(name, params);

  expectUsableControls(SCREENS[name]());
});

test.each(TABS)('every control of the tab $name has a role and a name', async ({ name, getComponent }) => {
  await renderApp(MEMBER);

  await openRoute('Tabs', { screen: name });

  expectUsableControls(getComponent());
});
