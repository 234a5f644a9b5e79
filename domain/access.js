// What each tier and role may do. The rules and functions enforce the same limits on the server.

export const ROLES = ['member', 'moderator'];

// `subscriber` is anyone who has or had Pro: a lapse must not lock users out of their own data.
const ACCESS_LEVELS = {
  offlineRegions: 'pro',
  catalog: 'pro',
  categoryFilter: 'pro',
  inactiveMarkers: 'pro',
  savedMarkers: 'pro',
  backgroundTravel: 'pro',
  manageData: 'pro',
  readAloud: 'pro',
  exportData: 'subscriber',
  contribute: 'member',
  moderate: 'moderator',
};

export const FEATURES = Object.fromEntries(Object.keys(ACCESS_LEVELS).map((feature) => [feature, feature]));

export function getAccessLevel(feature) {
  const accessLevel = ACCESS_LEVELS[feature];
  if (!accessLevel) throw new Error(`feature must be one of FEATURES, received ${feature}`);
  return accessLevel;
}

export function isPaidFeature(feature) {
  return ['pro', 'subscriber'].includes(getAccessLevel(feature));
}

/** @param access `{ user, isPro, hasHadPro }`; `user` is null for a visitor. */
export function canUseFeature(feature, { user, isPro, hasHadPro }) {
  const grantedLevels = {
    member: true,
    subscriber: isPro || hasHadPro,
    pro: isPro,
    moderator: user?.role === 'moderator',
  };
  return Boolean(grantedLevels[getAccessLevel(feature)] && user);
}
