import checkIn from './checkIn.json';
import common from './common.json';
import companion from './companion.json';
import contacts from './contacts.json';
import data from './data.json';
import decide from './decide.json';
import dimensions from './dimensions.json';
import focus from './focus.json';
import onboarding from './onboarding.json';
import patterns from './patterns.json';
import planning from './planning.json';
import sensory from './sensory.json';
import settings from './settings.json';
import signIn from './signIn.json';
import subscription from './subscription.json';
import support from './support.json';
import tasks from './tasks.json';
import today from './today.json';

export default {
  ...checkIn,
  ...common,
  ...companion,
  ...contacts,
  ...data,
  ...decide,
  ...dimensions,
  ...focus,
  ...onboarding,
  ...patterns,
  ...planning,
  ...sensory,
  ...settings,
  ...signIn,
  ...subscription,
  ...support,
  ...tasks,
  ...today,
};
