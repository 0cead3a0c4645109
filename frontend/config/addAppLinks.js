/** Returns config with universal links and App Links for the invite pages at publicUrl. */
module.exports = function addAppLinks(config, publicUrl) {
  const { hostname: host } = new URL(publicUrl);
  const inviteFilter = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: [{ scheme: 'https', host, pathPrefix: '/invites/' }],
  };
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
    android: { ...config.android, intentFilters: [inviteFilter] },
  };
};
