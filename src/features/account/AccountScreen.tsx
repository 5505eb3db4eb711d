import { useStore } from 'zustand';
import { ReadFailureCard } from '../../components/shared/ReadFailureCard';
import { StackScreen } from '../../components/ui';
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
        <ReadFailureCard title="Your account couldn’t be read" onRetry={loadAccount} />
      </StackScreen>
    );
  }
  if (email !== null) return <AccountDetails email={email} />;
  return codeRequest ? <CodeStep {...codeRequest} /> : <EmailStep />;
}
