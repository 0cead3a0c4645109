/** The value of each setting that the member has not changed. */
export const USER_DEFAULTS = {
  displayName: '',
  identityTags: [],
  matrixAxis: 'energy',
  theme: 'standard',
  checkinTimes: { morning: '09:00', midday: '13:00', evening: '20:00' },
  loadBudget: { GO: 8, Caution: 4, Stop: 0 },
  dayStartTime: '00:00',
  subscription: 'free',
  companionOptIn: false,
  onboardingCompleted: false,
};
