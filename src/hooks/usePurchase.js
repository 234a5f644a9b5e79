// The Paywall's plans and its subscribe and restore actions. A visitor signs in first, then carries on.
import { useMutation, useQuery } from '@tanstack/react-query';

import { useOpenModal } from './useFeatureAccess.js';
import { useServices } from './useServices.js';

export function usePlans() {
  const { entitlement } = useServices();
  return useQuery({ queryKey: ['plans'], queryFn: entitlement.getPlans });
}

/** `outcome` is the result of the entitlement service's `purchasePlan` or `restorePurchases`. */
export function usePurchase() {
  const { account, entitlement, haptics } = useServices();
  const openModal = useOpenModal();
  const mutation = useMutation({
    mutationFn: ({ planId }) => (planId ? entitlement.purchasePlan(planId) : entitlement.restorePurchases()),
    onSuccess: (outcome) => outcome === 'active' && haptics.playSuccess(),
  });

  async function runAsMember(request) {
    if (!account.store.getState().user) await openModal('SignIn', { isForPurchase: true });
    if (account.store.getState().user) mutation.mutate(request);
  }

  return {
    outcome: mutation.data,
    error: mutation.error,
    isBusy: mutation.isPending,
    isRestore: !mutation.isIdle && !mutation.variables.planId,
    purchasePlan: (planId) => runAsMember({ planId }),
    restorePurchases: () => runAsMember({}),
  };
}
