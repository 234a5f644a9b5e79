import { canUseFeature, FEATURES } from '../../domain/access.js';

const member = { role: 'member' };
const listFeatures = (access) => Object.keys(FEATURES).filter((feature) => canUseFeature(feature, access));

it.each([
  ['a visitor', { user: null }, []],
  ['a member', { user: member }, ['contribute']],
  ['a lapsed subscriber', { user: member, hasHadPro: true }, ['exportData', 'contribute']],
  ['a moderator', { user: { role: 'moderator' } }, ['contribute', 'moderate']],
])('limits %s to the features of that tier', (_tier, access, expectedFeatures) => {
  expect(listFeatures(access)).toEqual(expectedFeatures);
});

it('gives Pro every feature but moderation', () => {
  const { moderate, ...expectedFeatures } = FEATURES;
  expect(listFeatures({ user: member, isPro: true })).toEqual(Object.keys(expectedFeatures));
});

it('rejects an unknown feature', () => {
  expect(() => canUseFeature('catalogue', { user: member })).toThrow('received catalogue');
});
