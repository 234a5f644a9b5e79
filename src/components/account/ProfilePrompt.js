// The card on Profile that invites a visitor to sign in, and a member without Pro to subscribe.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useProStatus } from '../../hooks/useProStatus.js';
import { SPACING } from '../../theme/layout.js';
import { AppText } from '../common/AppText.js';
import { Button } from '../common/Button.js';
import { Card } from '../common/Card.js';

const PROMPTS = {
  visitor: {
    title: 'Keep every mile',
    message: 'A free account backs up your trips and lets you add the markers you find.',
    actions: [
      { label: 'Sign in', routeName: 'SignIn' },
      { label: 'Create account', variant: 'outline', routeName: 'SignIn', params: { mode: 'signUp' } },
    ],
  },
  free: {
    title: 'Hear the road with Pro',
    message: 'Markers read aloud, alerts in the background and whole states offline.',
    actions: [{ label: 'See Wayside Pro', routeName: 'Paywall' }],
  },
  lapsed: {
    title: 'Your library is still here',
    message: 'Saved markers and downloads come back when you renew. You can export your data at any time.',
    actions: [{ label: 'Renew Pro', routeName: 'Paywall' }],
  },
};

export function ProfilePrompt({ user, style }) {
  const navigation = useNavigation();
  const { status } = useProStatus();
  const prompt = PROMPTS[user ? status : 'visitor'];
  if (!prompt) return null;
  return (
    <Card style={style}>
      <View style={styles.text}>
        <AppText variant="heading" role="heading">
          {prompt.title}
        </AppText>
        <AppText color="textSecondary">{prompt.message}</AppText>
      </View>
      <View style={styles.actions}>
        {prompt.actions.map(({ label, variant, routeName, params }) => (
          <Button
            key={label}
            label={label}
            variant={variant}
            size="small"
            onPress={() => navigation.navigate(routeName, params)}
            style={styles.action}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { gap: SPACING.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  action: { flexGrow: 1, flexBasis: 140 },
});
