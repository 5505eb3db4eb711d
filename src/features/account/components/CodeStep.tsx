import { useState } from 'react';
import { HeroMessage } from '../../../components/shared/HeroMessage';
import {
  AppText,
  Card,
  LoadingMessage,
  Notice,
  Section,
  showToast,
  StackScreen,
} from '../../../components/ui';
import { CODE_LENGTH, CODE_LIFETIME_MIN } from '../../../domain/server/accountContract';
import { useServices } from '../../../hooks/useServices';
import type { CodeRequest } from '../../../store/accountStore';
import { useAccountRequest } from '../useAccountRequest';
import { CodeField } from './CodeField';
import { ResendButton } from './ResendButton';

export function CodeStep({ email, sentAtMs }: CodeRequest) {
  const { editEmail, requestCode, signIn } = useServices().account;
  const [code, setCode] = useState('');
  const { pendingRequest, failure, runRequest, clearFailure } = useAccountRequest<'signIn' | 'resend'>();

  const submitCode = (enteredCode: string) => runRequest('signIn', () => signIn(email, enteredCode));

  function changeCode(nextCode: string) {
    if (nextCode === code || pendingRequest === 'signIn') return;
    setCode(nextCode);
    clearFailure();
    if (nextCode.length === CODE_LENGTH) void submitCode(nextCode);
  }

  const resendCode = () =>
    runRequest('resend', async () => {
      await requestCode(email);
      setCode('');
      showToast({ message: 'A new code is on its way.' });
    });

  const retryRequest = () => (failure?.requestName === 'resend' ? resendCode() : submitCode(code));

  return (
    <StackScreen title="Sign in">
      <HeroMessage
        label="Code sent"
        title="Check your email"
        message={
          <>
            We sent a code to <AppText variant="bodyMedium">{email}</AppText>. It lasts {CODE_LIFETIME_MIN}
            &nbsp;minutes.
          </>
        }
      />
      <CodeField
        code={code}
        error={failure?.isRetryable === false ? failure.message : null}
        onChange={changeCode}
      />
      {pendingRequest === 'signIn' && <LoadingMessage message="Signing you in…" />}
      {failure?.isRetryable && (
        <Notice message={failure.message} action={{ label: 'Try again', onPress: retryRequest }} />
      )}
      {pendingRequest !== 'signIn' && (
        <Section
          title="Nothing arrived?"
          action={{ label: 'Change address', onPress: () => editEmail(email) }}
        >
          <Card>
            <AppText variant="secondary">
              It can take a minute, and sometimes lands in your junk folder.
            </AppText>
            <ResendButton sentAtMs={sentAtMs} isBusy={pendingRequest === 'resend'} onPress={resendCode} />
          </Card>
        </Section>
      )}
    </StackScreen>
  );
}
