import { useStore } from 'zustand';
import { IconTile, ListGroup, ListRow, Section, StackScreen } from '../../components/ui';
import { useServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../../types/navigation';
import { AccountRow } from './components/AccountRow';
import { DisplaySection } from './components/DisplaySection';
import { NotificationsRow } from './components/NotificationsRow';
import { RestorePurchasesRow } from './components/RestorePurchasesRow';
import { SubscriptionCard } from './components/SubscriptionCard';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>) {
  const hasPin = useStore(useServices().pin.store, (state) => state.hasPin);

  return (
    <StackScreen title="Settings">
      <SubscriptionCard />
      <DisplaySection />
      <Section title="Reminders">
        <ListGroup>
          <NotificationsRow />
        </ListGroup>
      </Section>
      <Section title="Privacy and account">
        <ListGroup>
          <ListRow
            title="PIN lock"
            value={hasPin ? 'On' : 'Off'}
            leading={<IconTile icon="lock-closed" fill="earthFill" />}
            onPress={() => navigation.navigate('PinSettings')}
          />
          <AccountRow />
          <RestorePurchasesRow />
        </ListGroup>
      </Section>
    </StackScreen>
  );
}
