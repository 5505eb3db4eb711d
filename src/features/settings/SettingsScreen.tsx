import { useStore } from 'zustand';
import { IconTile, ListGroup, ListRow, Section, StackScreen } from '../../components/ui';
import { useServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../../types/navigation';
import { AccountRow } from './components/AccountRow';
import { DisplaySection } from './components/DisplaySection';
import { DrinkReminderRow } from './components/DrinkReminderRow';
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
          <DrinkReminderRow />
          <NotificationsRow />
        </ListGroup>
      </Section>
      <Section title="On this phone">
        <ListGroup>
          <ListRow
            title="Saved maps"
            leading={<IconTile icon="map" />}
            onPress={() => navigation.navigate('OfflineMaps')}
          />
          <ListRow
            title="Back up and restore"
            leading={<IconTile icon="archive" />}
            onPress={() => navigation.navigate('Backup')}
          />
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
          <ListRow
            title="What leaves this phone"
            leading={<IconTile icon="shield-checkmark" fill="earthFill" />}
            onPress={() => navigation.navigate('Privacy')}
          />
          <AccountRow />
          <RestorePurchasesRow />
          <ListRow
            title="About"
            leading={<IconTile icon="information-circle" fill="earthFill" />}
            onPress={() => navigation.navigate('About')}
          />
        </ListGroup>
      </Section>
    </StackScreen>
  );
}
