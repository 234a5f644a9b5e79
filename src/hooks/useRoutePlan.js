// Reads a route plan and the markers along it, and imports a GPX file.
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useHistory, useRoutePlans } from './useHistory.js';
import { useServices } from './useServices.js';

/** Progress in 0..1, in steps of 2% so that a long job renders 50 times at most. */
function useProgress() {
  const [progress, setProgress] = useState(0);
  return [progress, (value) => setProgress(Math.floor(value * 50) / 50)];
}

/** `summary` is undefined when the plan does not exist. The query's data is the result of `searchRoute`. */
export function useRoutePlan(planId) {
  const { history, routePlans } = useServices();
  const ownerId = useHistory((state) => state.ownerId);
  const summary = useRoutePlans().find(({ id }) => id === planId);
  const [progress, onProgress] = useProgress();
  const searchQuery = useQuery({
    queryKey: ['routePlanMarkers', ownerId, planId, summary?.corridorM],
    async queryFn({ signal }) {
      onProgress(0);
      const plan = await history.readRoutePlan(planId);
      return routePlans.findPlanMarkers(plan, { signal, onProgress });
    },
    enabled: Boolean(summary),
    placeholderData: (previousData) => previousData,
  });
  return { summary, searchQuery, progress };
}

export function useGpxImport({ onImported }) {
  const { routePlans } = useServices();
  const [progress, onProgress] = useProgress();
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: () => routePlans.importGpxPlan({ onProgress }),
    onSuccess: (plan) => plan && onImported(plan),
    onSettled: () => onProgress(0),
  });
  return { importGpx: mutate, isImporting: isPending, progress, error, dismissError: reset };
}
