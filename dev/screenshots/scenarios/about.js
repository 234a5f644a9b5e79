// Settings and the information screens.
export const scenarios = [
  { screen: 'settings', state: 'free', route: 'Settings', hasNarrowVariant: true },
  { screen: 'settings', state: 'pro', route: 'Settings', login: 'pro' },
  { screen: 'about', state: 'default', route: 'About' },
  { screen: 'data-sources', state: 'default', route: 'DataSources' },
  { screen: 'legal', state: 'privacy', route: ['Legal', { document: 'privacy' }] },
  { screen: 'legal', state: 'terms', route: ['Legal', { document: 'terms' }] },
];
