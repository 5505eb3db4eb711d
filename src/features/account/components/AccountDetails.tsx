import { useState } from 'react';
import {
  Button,
  ConfirmSheet,
  IconBadge,
  ListGroup,
  ListRow,
  Notice,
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
  const { pendingName, failure, runRequest } = useAccountRequest<RequestName>();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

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
          isBusy={pendingName === 'refreshAccount'}
          onPress={() => sendRequest('refreshAccount')}
        />
      </GrantHero>
      <ListGroup>
        <ListRow leading={<IconBadge icon="mail-outline" />} title="Signed in as" subtitle={email} />
        <ListRow
          leading={<IconBadge icon="phone-portrait-outline" />}
          title="Your walks stay on this phone"
          subtitle="Signing out doesn’t remove them."
        />
      </ListGroup>
      <Button
        label="Sign out"
        variant="outline"
        isCompact
        isDisabled={pendingName !== null}
        onPress={() => sendRequest('signOut')}
      />
      <Button
        label="Delete account"
        variant="dangerOutline"
        isCompact
        isDisabled={pendingName !== null}
        isBusy={pendingName === 'deleteAccount'}
        onPress={() => setIsConfirmingDeletion(true)}
      />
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
