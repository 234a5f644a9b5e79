// Renders a screen for users who may use `feature`, and its locked or signed-out state for the others.
import { useNavigationState, useRoute } from '@react-navigation/native';

import { isPaidFeature } from '../../../domain/access.js';
import { useCanUse } from '../../hooks/useFeatureAccess.js';
import { AccountRequiredState } from './AccountRequiredState.js';
import { Paywall } from './Paywall.js';

export function FeatureGuard({ feature, children }) {
  const canUse = useCanUse(feature);
  const route = useRoute();
  const isTabRoot = useNavigationState((state) => state.routes[0].key === route.key);
  if (canUse) return children;
  if (isPaidFeature(feature)) return <Paywall feature={feature} isClosable={!isTabRoot} />;
  return <AccountRequiredState feature={feature} />;
}
