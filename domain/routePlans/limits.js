// The limits and choices of a route plan.

export const MAX_GPX_BYTES = 20_000_000;
export const MAX_ROUTE_DISTANCE_M = 20_000_000;
export const MIN_STOP_COUNT = 2;
export const MAX_STOP_COUNT = 25;
export const CORRIDOR_OPTIONS_M = [500, 2000, 10_000];
export const DEFAULT_CORRIDOR_M = 2000;
