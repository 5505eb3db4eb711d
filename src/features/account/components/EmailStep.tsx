import { useState } from 'react';
import { useStore } from 'zustand';
import { type Fact, FactList } from '../../../components/shared/FactList';
import { HeroMessage } from '../../../components/shared/HeroMessage';
import { Button, Notice, Section, StackScreen, TextField } from '../../../components/ui';
import { emailSchema } from '../../../domain/server/accountContract';
import { useServices } from '../../../hooks/useServices';
import { useAccountRequest } from '../useAccountRequest';

const SIGN_IN_FACTS: Fact[] = [
  { icon: 'key-outline', title: 'No password', message: 'We email you a one-time code.' },
  {
    icon: 'phone-portrait-outline',
    title: 'Your walks stay here',
    message: 'Signing in uploads none of them.',
  },
  { icon: 'walk-outline', title: 'An account is optional', message: 'Walk and subscribe without one.' },
];

export function EmailStep() {
  const { store, editEmail, requestCode } = useServices().account;
  const emailDraft = useStore(store, (state) => state.emailDraft);
  const [validationError, setValidationError] = useState<string | null>(null);
  const { pendingRequest, failure, runRequest, clearFailure } = useAccountRequest<'requestCode'>();

  function changeEmail(text: string) {
    editEmail(text);
    setValidationError(null);
    clearFailure();
  }

  function submitEmail() {
    const parsedEmail = emailSchema.safeParse(emailDraft);
    if (parsedEmail.success) void runRequest('requestCode', () => requestCode(parsedEmail.data));
    else setValidationError('Enter an email address, like sam@example.com.');
  }

  return (
    <StackScreen
      title="Sign in"
      footer={
        <>
          {failure?.isRetryable && <Notice message={failure.message} />}
          <Button
            label={failure?.isRetryable ? 'Try again' : 'Email me a code'}
            isBusy={pendingRequest === 'requestCode'}
            onPress={submitEmail}
          />
        </>
      }
    >
      <HeroMessage
        label="Fellmark Plus"
        title="Been given access?"
        message="Sign in with the address it was given to."
      />
      <Section title="Email address">
        <TextField
          label="Email address"
          isLabelHidden
          icon="mail-outline"
          placeholder="you@example.com"
          value={emailDraft}
          error={failure?.isRetryable === false ? failure.message : validationError}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onChangeText={changeEmail}
          onSubmitEditing={submitEmail}
        />
      </Section>
      <Section title="Good to know">
        <FactList facts={SIGN_IN_FACTS} />
      </Section>
    </StackScreen>
  );
}
