// The parts of a TravelSession and a RoutePlan that stay in memory for lists.

export function toSessionSummary(session) {
  return {
    id: session.id,
    startedAt: session.startedAt,
    endedAt: session.endedAt,
    distanceM: Math.round(session.distanceM),
    background: session.background,
    startLocality: session.startLocality,
    endLocality: session.endLocality,
    markerCount: session.passedMarkers.length,
    newMarkerCount: session.passedMarkers.filter(({ isNew }) => isNew).length,
  };
}

export function isSessionActive(session) {
  return session?.endedAt === null;
}

export function toRoutePlanSummary({ routeSegments, ...summary }) {
  return summary;
}
