import checkIn from './checkIn.json';
import common from './common.json';
import dimensions from './dimensions.json';
import onboarding from './onboarding.json';
import signIn from './signIn.json';
import support from './support.json';
import tasks from './tasks.json';
import today from './today.json';

export default {
  ...checkIn,
  ...common,
  ...dimensions,
  ...onboarding,
  ...signIn,
  ...support,
  ...tasks,
  ...today,
};
