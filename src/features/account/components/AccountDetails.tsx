import { useState } from 'react';
import {
  AppText,
  Button,
  ConfirmSheet,
  IconBadge,
  ListGroup,
  ListRow,
  Notice,
  Section,
  showToast,
  StackScreen,
} from '../../../components/ui';
import { useEntitlement } from '../../../hooks/useEntitlement';
import { useRootNavigation } from '../../../hooks/useRootNavigation';
import { useServices } from '../../../hooks/useServices';
import { useAccountRequest } from '../useAccountRequest';
import { GrantHero } from './GrantHero';

const SUCCESS_MESSAGES = {
  refreshAccount: 'Your access is up to date.',
  signOut: 'You’re signed out.',
  deleteAccount: 'Your account has been deleted.',
};

type RequestName = keyof typeof SUCCESS_MESSAGES;

export function AccountDetails({ email }: { email: string }) {
  const navigation = useRootNavigation();
  const { account } = useServices();
  const { isSubscriber } = useEntitlement();
  const { pendingRequest, failure, runRequest } = useAccountRequest<RequestName>();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const isIdle = pendingRequest === null;

  const sendRequest = (name: RequestName) =>
    runRequest(name, async () => {
      await account[name]();
      showToast({ message: SUCCESS_MESSAGES[name] });
    });

  return (
    <StackScreen title="Account" banner={failure && <Notice message={failure.message} />}>
      <GrantHero>
        {!isSubscriber && (
          <Button label="See Fellmark Plus" isCompact onPress={() => navigation.navigate('Paywall')} />
        )}
        <Button
          label="Check for new access"
          icon="refresh"
          variant="outline"
          isCompact
          isBusy={pendingRequest === 'refreshAccount'}
          onPress={() => sendRequest('refreshAccount')}
        />
      </GrantHero>
      <Section title="Signed in as">
        <ListGroup>
          <ListRow title={email} leading={<IconBadge icon="mail-outline" />} />
          <ListRow
            title="Sign out"
            leading={<IconBadge icon="log-out-outline" />}
            onPress={isIdle ? () => sendRequest('signOut') : undefined}
          />
          <ListRow
            title="Delete account"
            value={pendingRequest === 'deleteAccount' ? 'Deleting…' : undefined}
            leading={<IconBadge icon="trash-outline" tone="danger" />}
            onPress={isIdle ? () => setIsConfirmingDeletion(true) : undefined}
          />
        </ListGroup>
        <AppText variant="secondary" align="center">
          Either way, your walks stay on this phone.
        </AppText>
      </Section>
      {isConfirmingDeletion && (
        <ConfirmSheet
          title="Delete your account?"
          message="This removes your address, notification details and any granted access from Fellmark’s server, for good. Your walks stay on this phone. A store subscription carries on until you cancel it."
          confirmLabel="Delete account"
          isDestructive
          onConfirm={() => sendRequest('deleteAccount')}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </StackScreen>
  );
}
