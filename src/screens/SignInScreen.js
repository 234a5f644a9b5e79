// Signs in, creates an account or resets a password, then returns to the screen that opened it.
import { StyleSheet, View } from 'react-native';

import { FEATURES } from '../../domain/access.js';
import { MIN_PASSWORD_LENGTH } from '../../domain/credentials.js';
import { getUserMessage } from '../../domain/errors.js';
import { LegalLinks } from '../components/account/LegalLinks.js';
import { PasswordField } from '../components/account/PasswordField.js';
import { AppText } from '../components/common/AppText.js';
import { Button } from '../components/common/Button.js';
import { Headline } from '../components/common/Headline.js';
import { Screen, ScreenBody } from '../components/common/Screen.js';
import { TextLink } from '../components/common/TextLink.js';
import { Banner } from '../components/feedback/Banner.js';
import { StateMessage } from '../components/feedback/StateMessage.js';
import { FormBody } from '../components/form/FormBody.js';
import { FormTextField } from '../components/form/TextField.js';
import { useSignInForm } from '../hooks/useSignInForm.js';
import { SPACING } from '../theme/layout.js';

const CONTENT_BY_MODE = {
  signIn: {
    headline: { caption: 'Sign in', text: 'Back on', emphasis: 'the road.' },
    message: 'Your trips, visits and saved markers follow you to any phone.',
    submitLabel: 'Sign in',
    links: { signUp: 'Create an account', resetPassword: 'Forgot password?' },
  },
  signUp: {
    headline: { caption: 'Free account', text: 'Keep every', emphasis: 'mile.' },
    message: 'Back up your trips, and add the markers you find. Trips on this phone come with you.',
    submitLabel: 'Create account',
    links: { signIn: 'I already have an account' },
  },
  resetPassword: {
    headline: { caption: 'Reset password', text: 'Find your way', emphasis: 'back.' },
    message: 'Enter your account’s email and we’ll send a link to choose a new password.',
    submitLabel: 'Send reset link',
    links: { signIn: 'Back to sign in' },
  },
};

function getMessage(mode, { feature, isForPurchase }) {
  if (mode !== 'resetPassword' && isForPurchase) {
    return 'Pro belongs to your account, so it works on all your phones.';
  }
  if (mode !== 'resetPassword' && feature === FEATURES.contribute) {
    return 'With an account you can submit markers, report problems and hear back.';
  }
  return CONTENT_BY_MODE[mode].message;
}

export function SignInScreen({ navigation, route: { params = {} } }) {
  const form = useSignInForm({ initialMode: params.mode ?? 'signIn', onSignedIn: () => navigation.goBack() });
  const { mode } = form;
  const content = CONTENT_BY_MODE[mode];
  const hasPassword = mode !== 'resetPassword';

  if (form.resetRecipient) {
    return (
      <Screen title="Account" isModal>
        <ScreenBody>
          <StateMessage
            icon="mail-outline"
            caption="Reset password"
            title="Check your"
            emphasis="inbox."
            message={`If ${form.resetRecipient} has an account, a reset link is on its way.`}
            action={{ label: 'Back to sign in', onPress: () => form.changeMode('signIn') }}
          />
        </ScreenBody>
      </Screen>
    );
  }

  const footer = (
    <>
      {form.error && (
        <Banner icon="alert-circle-outline" color="error" message={getUserMessage(form.error)} />
      )}
      <Button label={content.submitLabel} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
  return (
    <Screen title="Account" isModal>
      <FormBody footer={footer}>
        <View style={styles.introduction}>
          <Headline {...content.headline} />
          <AppText color="textSecondary">{getMessage(mode, params)}</AppText>
        </View>
        <FormTextField
          control={form.control}
          name="email"
          label="Email"
          placeholder="name@example.com"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="email"
          textContentType="username"
          returnKeyType={hasPassword ? 'next' : 'send'}
          submitBehavior="submit"
          onSubmitEditing={hasPassword ? form.focusPassword : form.submitForm}
        />
        {hasPassword && (
          <PasswordField
            control={form.control}
            isNew={mode === 'signUp'}
            hint={mode === 'signUp' && `At least ${MIN_PASSWORD_LENGTH} characters.`}
            returnKeyType="go"
            onSubmitEditing={form.submitForm}
          />
        )}
        <View style={styles.modeLinks}>
          {Object.entries(content.links).map(([nextMode, label]) => (
            <TextLink
              key={nextMode}
              label={label}
              isDisabled={form.isSubmitting}
              onPress={() => form.changeMode(nextMode)}
            />
          ))}
        </View>
        {mode === 'signUp' && (
          <View>
            <AppText variant="bodySmall" color="textMuted">
              By creating an account you agree to the terms and the privacy policy.
            </AppText>
            <View style={styles.legalLinks}>
              <LegalLinks />
            </View>
          </View>
        )}
      </FormBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.md },
  modeLinks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    marginTop: -SPACING.md,
  },
  legalLinks: { flexDirection: 'row', gap: SPACING.xl },
});
