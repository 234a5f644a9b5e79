// The Paywall's plans and its subscribe and restore actions. A visitor signs in first, then carries on.
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useOpenModal } from './useOpenModal.js';
import { useServices } from './useServices.js';

export function usePlans() {
  const { entitlement } = useServices();
  return useQuery({ queryKey: ['subscriptionPlans'], queryFn: entitlement.getPlans });
}

/** `outcome` is the result of the entitlement service's `purchasePlan` or `restorePurchases`. */
export function usePurchase() {
  const { account, entitlement, haptics } = useServices();
  const openModal = useOpenModal();
  const { mutate, reset, data, error, isPending, variables } = useMutation({
    mutationFn: ({ isRestore, planId }) =>
      isRestore ? entitlement.restorePurchases() : entitlement.purchasePlan(planId),
    onSuccess: (outcome) => outcome === 'active' && haptics.playSuccess(),
  });
  // An outcome belongs to the account that asked for it.
  useEffect(() => account.store.subscribe(reset), [account, reset]);

  async function runAsMember(request) {
    if (!account.store.getState().user) await openModal('SignIn', { isForPurchase: true });
    if (account.store.getState().user) mutate(request);
  }

  return {
    outcome: data,
    error,
    isBusy: isPending,
    isRestore: Boolean(variables?.isRestore),
    purchasePlan: (planId) => runAsMember({ planId }),
    restorePurchases: () => runAsMember({ isRestore: true }),
  };
}
