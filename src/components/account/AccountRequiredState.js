// The whole-screen state of a feature that needs an account, or the moderator role.
import { useNavigation } from '@react-navigation/native';

import { FEATURES } from '../../../domain/access.js';
import { useUser } from '../../hooks/useUser.js';
import { Screen, ScreenBody } from '../common/Screen.js';
import { StateMessage } from '../feedback/StateMessage.js';

const CONTENT_BY_FEATURE = {
  [FEATURES.contribute]: {
    screenTitle: 'Contribute',
    icon: 'person-outline',
    caption: 'Free account',
    title: 'Help map',
    emphasis: 'the past.',
    message: 'Sign in to submit markers, report problems and hear back from our moderators.',
  },
  [FEATURES.moderate]: {
    screenTitle: 'Moderation',
    icon: 'lock-closed-outline',
    caption: 'Restricted',
    title: 'For moderators',
    emphasis: 'only.',
    message: 'Reviewing submissions and editing markers needs a moderator’s account.',
  },
};

export function AccountRequiredState({ feature }) {
  const navigation = useNavigation();
  const { screenTitle, ...content } = CONTENT_BY_FEATURE[feature];
  const actions = useUser()
    ? { action: { label: 'Go back', onPress: navigation.goBack } }
    : {
        action: { label: 'Sign in', onPress: () => navigation.navigate('SignIn', { feature }) },
        secondaryAction: feature === FEATURES.contribute && {
          label: 'Create an account',
          onPress: () => navigation.navigate('SignIn', { feature, mode: 'signUp' }),
        },
      };
  return (
    <Screen title={screenTitle}>
      <ScreenBody>
        <StateMessage {...content} {...actions} />
      </ScreenBody>
    </Screen>
  );
}
