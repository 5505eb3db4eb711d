import { useStore } from 'zustand';
import { Button, Card, StackScreen, StateMessage } from '../../components/ui';
import { useServices } from '../../hooks/useServices';
import { AccountDetails } from './components/AccountDetails';
import { CodeStep } from './components/CodeStep';
import { EmailStep } from './components/EmailStep';

export function AccountScreen() {
  const { store, loadAccount } = useServices().account;
  const { status, email, codeRequest } = useStore(store);

  if (status === 'failed') {
    return (
      <StackScreen title="Account">
        <Card>
          <StateMessage
            icon="alert-circle-outline"
            tone="warning"
            title="Your account couldn’t be read"
            message="Fellmark couldn’t open this phone’s storage. Nothing has been changed."
          >
            <Button label="Try again" onPress={loadAccount} />
          </StateMessage>
        </Card>
      </StackScreen>
    );
  }
  if (email !== null) return <AccountDetails email={email} />;
  return codeRequest ? <CodeStep {...codeRequest} /> : <EmailStep />;
}
