// Returns a function that opens the submission form, after sign-in if the user is a visitor.
import { useNavigation } from '@react-navigation/native';

import { FEATURES } from '../../domain/access.js';
import { useFeatureGate } from './useFeatureAccess.js';

export function useStartSubmission() {
  const navigation = useNavigation();
  const runWithFeature = useFeatureGate();
  return () => runWithFeature(FEATURES.contribute, () => navigation.navigate('SubmitMarker'));
}
