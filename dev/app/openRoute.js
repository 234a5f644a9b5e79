// Opens a tab, screen or modal by its route name, from outside React.
import { navigationRef } from '../../src/navigation/navigationRef.js';
import { TABS } from '../../src/navigation/tabs.js';

export function openRoute(routeName, params) {
  if (TABS.some(({ name }) => name === routeName)) {
    const tabParams = { screen: `${routeName}Tab`, params: { screen: routeName, params, pop: true } };
    navigationRef.navigate('Tabs', tabParams, { pop: true });
  } else {
    navigationRef.navigate(routeName, params);
  }
}
