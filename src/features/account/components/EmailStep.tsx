import { useState } from 'react';
import { useStore } from 'zustand';
import {
  Button,
  IconBadge,
  ListGroup,
  ListRow,
  Notice,
  Section,
  StackScreen,
  TextField,
} from '../../../components/ui';
import { emailSchema } from '../../../domain/server/accountContract';
import { useServices } from '../../../hooks/useServices';
import { useAccountRequest } from '../useAccountRequest';
import { AccountHero } from './AccountHero';

export function EmailStep() {
  const { store, editEmail, requestCode } = useServices().account;
  const emailDraft = useStore(store, (state) => state.emailDraft);
  const [validationError, setValidationError] = useState<string | null>(null);
  const { pendingName, failure, runRequest, clearFailure } = useAccountRequest<'send'>();

  function changeEmail(text: string) {
    editEmail(text);
    setValidationError(null);
    clearFailure();
  }

  function submitEmail() {
    const email = emailSchema.safeParse(emailDraft);
    if (email.success) void runRequest('send', () => requestCode(email.data));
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
            isBusy={pendingName === 'send'}
            onPress={submitEmail}
          />
        </>
      }
    >
      <AccountHero
        label="Fellmark Plus"
        title="Been given access?"
        message="Sign in with the address it was given to."
      />
      <TextField
        label="Email address"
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
      <Section title="Good to know">
        <ListGroup>
          <ListRow
            leading={<IconBadge icon="key-outline" />}
            title="No password"
            subtitle="We email you a one-time code."
          />
          <ListRow
            leading={<IconBadge icon="phone-portrait-outline" />}
            title="Your walks stay on this phone"
            subtitle="Signing in uploads none of them."
          />
          <ListRow
            leading={<IconBadge icon="walk-outline" />}
            title="An account is optional"
            subtitle="Walk and subscribe without one."
          />
        </ListGroup>
      </Section>
    </StackScreen>
  );
}
