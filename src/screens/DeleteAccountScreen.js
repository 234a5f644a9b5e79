// Says what deleting the account removes and keeps, and deletes it after the password and a confirmation.
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { reauthenticationSchema } from '../../domain/credentials.js';
import { getUserMessage } from '../../domain/errors.js';
import { ManageSubscriptionRow } from '../components/account/ManageSubscriptionRow.js';
import { PasswordField } from '../components/account/PasswordField.js';
import { Button } from '../components/common/Button.js';
import { Headline } from '../components/common/Headline.js';
import { ListRow } from '../components/common/ListRow.js';
import { Screen, ScreenBody } from '../components/common/Screen.js';
import { Banner } from '../components/feedback/Banner.js';
import { useConfirmation } from '../components/feedback/ConfirmDialog.js';
import { StateMessage } from '../components/feedback/StateMessage.js';
import { FormBody } from '../components/form/FormBody.js';
import { useOpenTab } from '../hooks/useOpenTab.js';
import { useProStatus } from '../hooks/useProStatus.js';
import { useServices } from '../hooks/useServices.js';
import { useUser } from '../hooks/useUser.js';

const DELETED_CONTENT = {
  icon: 'checkmark',
  caption: 'Account deleted',
  title: 'Safe',
  emphasis: 'travels.',
  message: 'Your account and its data are gone. You can keep exploring without one.',
};
const SIGNED_OUT_CONTENT = {
  icon: 'person-outline',
  caption: 'Signed out',
  title: 'Sign in',
  emphasis: 'first.',
  message: 'To delete an account, sign in to it from your profile.',
};

function DeletionForm({ user, deletion }) {
  const requestConfirmation = useConfirmation();
  const { entitlement } = useProStatus();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(reauthenticationSchema),
    defaultValues: { password: '' },
  });
  const submitForm = handleSubmit(async (values) => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete your account?',
      message: `${user.email} and its data will be deleted. This can’t be undone.`,
      confirmLabel: 'Delete forever',
    });
    if (isConfirmed) deletion.mutate(values);
  });

  const footer = (
    <>
      {deletion.error && (
        <Banner icon="alert-circle-outline" color="error" message={getUserMessage(deletion.error)} />
      )}
      <Button
        label="Delete my account"
        variant="destructive"
        isLoading={deletion.isPending}
        onPress={submitForm}
      />
    </>
  );
  return (
    <FormBody footer={footer}>
      <Headline text="This can’t be" emphasis="undone." isSmall />
      <View>
        <ListRow
          icon="trash-outline"
          title="What is deleted"
          subtitle="Your sign-in, trips, visits, finds, plans, saved markers, open reports, and unpublished submissions with their photos."
        />
        <ListRow
          icon="flag-outline"
          title="What stays"
          subtitle="Markers of yours that were published, with nothing linking them to you."
        />
        <ManageSubscriptionRow />
      </View>
      {entitlement?.willRenew && (
        <Banner
          icon="alert-circle-outline"
          color="warning"
          title="Cancel Pro first"
          message="The store keeps billing you after the account is deleted."
        />
      )}
      <PasswordField
        control={control}
        hint={`For ${user.email}`}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </FormBody>
  );
}

export function DeleteAccountScreen() {
  const { account } = useServices();
  const user = useUser();
  const openTab = useOpenTab();
  // The variables hold the password, so they leave the cache with the screen.
  const deletion = useMutation({ mutationFn: account.deleteAccount, gcTime: 0 });
  // The user is signed out just before the mutation ends.
  const content = deletion.isPending || deletion.isSuccess ? DELETED_CONTENT : SIGNED_OUT_CONTENT;
  const openProfile = () => openTab('Profile');
  return (
    <Screen title="Delete account" isModal onBack={user ? undefined : openProfile}>
      {user ? (
        <DeletionForm user={user} deletion={deletion} />
      ) : (
        <ScreenBody>
          <StateMessage {...content} action={{ label: 'Back to Profile', onPress: openProfile }} />
        </ScreenBody>
      )}
    </Screen>
  );
}
