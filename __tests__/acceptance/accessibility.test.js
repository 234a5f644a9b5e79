// Opens every route and checks its controls. `npm run screenshots` makes the same check in every state.
import { screen, waitFor } from '@testing-library/react-native';

import { buildSampleData } from '../../dev/sample-data/index.js';
import { setTestSubscription } from '../../dev/testAccounts.js';
import { toMarkerSummary } from '../../domain/marker.js';
import { navigationRef } from '../../src/navigation/navigationRef.js';
import { MODAL_SCREENS, PUSHED_SCREENS, TAB_SCREENS } from '../../src/navigation/routes.js';
import { buildStoredRoutePlan, buildTravelSession } from '../support/historyFactories.js';
import { navigateTo, renderApp } from '../support/renderApp.js';
import { backend, createAccount } from '../support/testBackend.js';
import { AUSTIN } from '../support/tileFactories.js';

const { markers, nativeLands } = buildSampleData();
const [marker] = markers;
const session = buildTravelSession({ markers: [toMarkerSummary(marker)] });
const plan = buildStoredRoutePlan();

const PARAMS_BY_ROUTE = {
  EditMarker: { markerId: marker.id },
  EditSubmission: { submission: marker },
  Legal: { document: 'privacy' },
  ManualVisitNote: { manualVisit: { marker, visitedAt: 0, note: '' } },
  MarkerDetail: { markerId: marker.id },
  NativeLand: { nativeLandId: nativeLands[0].id },
  PhotoViewer: { photoUrls: ['file:///photo.jpg'] },
  ReportProblem: { marker },
  RoutePlanDetail: { planId: plan.id },
  TripDetail: { sessionId: session.id },
};

let proModerator;

beforeAll(async () => {
  proModerator = await createAccount('moderator');
  await setTestSubscription(backend, { userId: proModerator.uid, isActive: true });
});

async function openLoadedRoute(routeName) {
  // The Paywall closes at once for a subscriber.
  const account = routeName === 'Paywall' ? undefined : proModerator;
  const { history, travel } = await renderApp({ account, position: AUSTIN });
  await Promise.all([history.saveSession(session), history.saveRoutePlan(plan), history.saveMarker(marker)]);
  if (routeName === 'Driving') await travel.startTrip();
  navigateTo(routeName, PARAMS_BY_ROUTE[routeName]);
  await waitFor(() => expect(screen.queryAllByLabelText('Loading')).toHaveLength(0));
  expect(navigationRef.getCurrentRoute().name).toBe(routeName);
}

function isControl({ type, props }) {
  return (
    typeof type === 'string' && Boolean(props.onClick ?? props.onChangeText ?? props.onRNCSliderValueChange)
  );
}

/** The system gives text inputs and sliders their role. */
function getRole({ type, props }) {
  return props.role ?? props.accessibilityRole ?? { TextInput: 'textbox', RNCSlider: 'slider' }[type];
}

function getName(control) {
  const texts = control.findAll(({ type }) => type === 'Text').map(({ props }) => props.children);
  return control.props['aria-label'] ?? control.props.accessibilityLabel ?? texts.join(' ');
}

test.each(Object.keys({ ...TAB_SCREENS, ...PUSHED_SCREENS, ...MODAL_SCREENS }))(
  'every control of %s has a role and a name',
  async (routeName) => {
    await openLoadedRoute(routeName);

    const controls = screen.root
      .findAll(isControl)
      .map((control) => ({ role: getRole(control), name: getName(control) }));

    expect(controls).not.toHaveLength(0);
    expect(controls.filter(({ role, name }) => !role || !/\w/.test(name))).toEqual([]);
  },
);
