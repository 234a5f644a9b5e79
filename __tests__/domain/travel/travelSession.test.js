import { encodeSegment } from '../../../domain/routeSegments.js';
import { IDLE_TIMEOUT_MS, listNewSteps, reduceSession } from '../../../domain/travel/travelSession.js';
import { buildActiveSession, buildFix, buildFixes, STARTED_AT } from '../../support/travelFactories.js';

const addFixes = (session, fixes) => reduceSession(session, { type: 'fixesReceived', fixes });

describe('route', () => {
  it('adds up the distance between fixes', () => {
    expect(buildActiveSession(buildFixes(0, 1000)).distanceM).toBe(1000);
  });

  it('builds the polyline that encoding all fixes at once gives', () => {
    const fixes = buildFixes(0, 1000);

    expect(buildActiveSession(fixes).routeSegments).toEqual([encodeSegment(fixes)]);
  });

  it('sorts an unordered batch', () => {
    expect(buildActiveSession([buildFix(200), buildFix(0), buildFix(100)]).routeSegments).toEqual([
      encodeSegment(buildFixes(0, 200)),
    ]);
  });

  it('counts the overlap of two batches once', () => {
    expect(addFixes(buildActiveSession(buildFixes(0, 500)), buildFixes(300, 800)).distanceM).toBe(800);
  });

  it('does not double back for a late fix', () => {
    expect(addFixes(buildActiveSession([buildFix(0), buildFix(300)]), [buildFix(100)]).distanceM).toBe(300);
  });

  it('leaves out an inaccurate fix', () => {
    expect(buildActiveSession([buildFix(0), buildFix(900, { accuracyM: 600 })]).distanceM).toBe(0);
  });

  it('does not count drift within the accuracy of the fixes', () => {
    expect(
      buildActiveSession([buildFix(0, { accuracyM: 65 }), buildFix(110, { accuracyM: 65 })]).distanceM,
    ).toBe(0);
  });

  it('leaves out a cached fix from before the trip', () => {
    const cachedFix = buildFix(-1500, { timestampMs: STARTED_AT - 3_600_000 });

    expect(buildActiveSession([cachedFix, buildFix(0)]).distanceM).toBe(0);
  });

  it('neither draws nor counts a long gap', () => {
    const [before, after] = [buildFixes(0, 200), buildFixes(9000, 9200)];

    expect(buildActiveSession([...before, ...after])).toMatchObject({
      distanceM: 400,
      routeSegments: [encodeSegment(before), encodeSegment(after)],
    });
  });
});

describe('steps', () => {
  it('joins a late fix to both of its neighbours', () => {
    const [first, late, last] = buildFixes(0, 200);

    expect(listNewSteps(addFixes(buildActiveSession([first, last]), [late]), [late])).toEqual([
      { previousFix: first, fix: late },
      { previousFix: late, fix: last },
    ]);
  });

  it('has no step for a repeated fix', () => {
    const repeatedFixes = [buildFix(100)];

    expect(
      listNewSteps(addFixes(buildActiveSession(buildFixes(0, 200)), repeatedFixes), repeatedFixes),
    ).toEqual([]);
  });

  it('has a step for every fix of a long batch', () => {
    const fixes = buildFixes(0, 20_000);

    expect(listNewSteps(buildActiveSession(fixes), fixes)).toHaveLength(fixes.length);
  });
});

describe('end', () => {
  const session = buildActiveSession(buildFixes(0, 500));
  const lastMovedAt = buildFix(500).timestampMs;
  const idleAt = lastMovedAt + IDLE_TIMEOUT_MS + 1;

  it('ends at the requested time', () => {
    expect(reduceSession(session, { type: 'endRequested', timestampMs: lastMovedAt + 5000 }).endedAt).toBe(
      lastMovedAt + 5000,
    );
  });

  it('stays open through a stop shorter than the timeout', () => {
    expect(reduceSession(session, { type: 'timeElapsed', timestampMs: idleAt - 1 }).endedAt).toBeNull();
  });

  it.each(['timeElapsed', 'endRequested'])('dates an idle trip to its last movement on %s', (type) => {
    expect(reduceSession(session, { type, timestampMs: idleAt }).endedAt).toBe(lastMovedAt);
  });

  it('closes an idle trip at the next fix without recording that fix', () => {
    expect(addFixes(session, [buildFix(600, { timestampMs: idleAt })])).toMatchObject({
      endedAt: lastMovedAt,
      distanceM: 500,
    });
  });

  it('does not treat a fix from a parked car as movement', () => {
    const parkedFixes = [
      buildFix(505, { timestampMs: idleAt - 60_000 }),
      buildFix(495, { timestampMs: idleAt }),
    ];

    expect(addFixes(session, parkedFixes).endedAt).toBe(lastMovedAt);
  });
});

it('keeps a confirmed locality over a later estimate', () => {
  const events = [
    { type: 'localityFound', field: 'startLocality', name: 'Austin', isConfirmed: true },
    { type: 'localityFound', field: 'startLocality', name: 'Rollingwood', isConfirmed: false },
  ];

  expect(events.reduce(reduceSession, buildActiveSession()).startLocality).toBe('Austin');
});
