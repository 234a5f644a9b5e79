// The form behind the SignIn screen's three modes: `signIn`, `signUp` and `resetPassword`.
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { passwordResetSchema, signInSchema, signUpSchema } from '../../domain/credentials.js';
import { useServices } from './useServices.js';

const SCHEMAS_BY_MODE = { signIn: signInSchema, signUp: signUpSchema, resetPassword: passwordResetSchema };

export function useSignInForm({ initialMode, onSignedIn }) {
  const { account, entitlement } = useServices();
  const [mode, setMode] = useState(initialMode);
  const form = useForm({
    resolver: zodResolver(SCHEMAS_BY_MODE[mode]),
    defaultValues: { email: '', password: '' },
  });
  const mutation = useMutation({
    // The variables hold the password, so they leave the cache with the screen.
    gcTime: 0,
    async mutationFn(values) {
      if (mode === 'resetPassword') return account.resetPassword(values);
      await (mode === 'signUp' ? account.signUp(values) : account.signIn(values));
      // The screen that the user returns to must already know whether the account has Pro.
      return entitlement.refreshEntitlement();
    },
  });

  function submitValues(values) {
    if (mutation.isPending) return;
    mutation.mutate(values, { onSuccess: mode === 'resetPassword' ? undefined : onSignedIn });
  }

  function changeMode(nextMode) {
    mutation.reset();
    form.reset(form.getValues());
    setMode(nextMode);
  }

  return {
    mode,
    changeMode,
    control: form.control,
    focusPassword: () => form.setFocus('password'),
    submitForm: form.handleSubmit(submitValues),
    isSubmitting: mutation.isPending,
    error: mutation.error,
    resetRecipient: mode === 'resetPassword' && mutation.isSuccess ? mutation.variables.email : null,
  };
}
