import {
  buildAlertContent,
  INITIAL_ALERT_WINDOW,
  markAlertDelivered,
  planAlert,
} from '../../../domain/travel/alertWindow.js';
import { buildMarker } from '../../support/markerFactories.js';
import { STARTED_AT } from '../../support/travelFactories.js';

const [mill, fort, church] = ['Old Mill', 'Fort Davis', 'First Church'].map((title) =>
  buildMarker({ title }),
);

function passMarker(alertWindow, marker, elapsedMs) {
  return planAlert(alertWindow, {
    id: marker.id,
    sessionId: 'trip',
    markers: [marker],
    now: STARTED_AT + elapsedMs,
  });
}

describe('planAlert', () => {
  const first = passMarker(INITIAL_ALERT_WINDOW, mill, 0);

  it('shows the first pass at once', () => {
    expect(first.delayMs).toBe(0);
  });

  it('delays a pass within the window to its end, rounded up to a second', () => {
    expect(passMarker(first.alertWindow, fort, 10_400).delayMs).toBe(20_000);
  });

  it('shows a pass at the end of the window at once', () => {
    expect(passMarker(first.alertWindow, fort, 30_000).delayMs).toBe(0);
  });

  it('adds a further pass to the scheduled alert', () => {
    const second = passMarker(first.alertWindow, fort, 5000);

    expect(passMarker(second.alertWindow, church, 9000).alert).toMatchObject({
      id: second.alert.id,
      markers: [fort, church],
    });
  });

  it('starts a new window when the scheduled alert is delivered', () => {
    const alertWindow = markAlertDelivered(passMarker(first.alertWindow, fort, 5000).alertWindow);

    expect(passMarker(alertWindow, church, 35_000).delayMs).toBe(25_000);
  });

  it('waits at most one window after the clock was set back', () => {
    expect(passMarker(first.alertWindow, fort, -3_600_000).delayMs).toBe(30_000);
  });
});

describe('buildAlertContent', () => {
  it('links a single marker to its detail with autoplay', () => {
    expect(buildAlertContent({ sessionId: 'trip', markers: [mill] })).toMatchObject({
      title: 'Old Mill',
      url: `wayside://marker/${mill.id}?autoplay=true`,
    });
  });

  it('links a group to the trip', () => {
    expect(buildAlertContent({ sessionId: 'trip', markers: [mill, fort, church] })).toEqual({
      title: '3 new markers',
      body: 'Old Mill, Fort Davis and 1 more',
      url: 'wayside://trip/trip',
    });
  });
});
