// The introduction, and a link that leads nowhere.
const onboarding = { screen: 'onboarding', settings: { hasCompletedOnboarding: false } };

export const scenarios = [
  { ...onboarding, state: 'welcome', hasNarrowVariant: true },
  { ...onboarding, state: 'travel-mode', run: (app) => app.tap('button', 'Next') },
  {
    ...onboarding,
    state: 'no-signal',
    async run(app) {
      await app.tap('button', 'Next');
      await app.tap('button', 'Next');
    },
  },
  {
    screen: 'not-found',
    state: 'broken-link',
    standIns: { linking: { initialUrl: 'wayside://marker/not-an-id' } },
    run: (app) => app.waitForText('Broken link'),
  },
];
