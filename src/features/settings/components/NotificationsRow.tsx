import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { IconTile, ListRow, Notice, showToast, Toggle } from '../../../components/ui';
import { useServices } from '../../../hooks/useServices';
import { useSettings } from '../../../hooks/useSettings';
import { SPACING } from '../../../theme/layout';

export function NotificationsRow() {
  const { account, platform } = useServices();
  const { store, setNotificationsOn, synchronizeRegistration } = account.pushRegistration;
  const { notificationsOn } = useSettings().settings;
  const isSignedIn = useStore(account.store, (state) => state.email !== null);
  const status = useStore(store, (state) => state.status);

  function toggleNotifications(isOn: boolean) {
    setNotificationsOn(isOn).catch(() =>
      showToast({ tone: 'error', message: 'Notifications couldn’t be changed. Try again.' }),
    );
  }

  async function allowNotifications() {
    if (await platform.push.requestPermission()) await synchronizeRegistration();
    else await platform.links.openAppSettings();
  }

  return (
    <View style={status !== 'synchronized' && styles.withNotice}>
      <ListRow
        title="Notifications"
        subtitle={isSignedIn ? 'Messages from Fellmark' : 'From us, once you sign in'}
        leading={<IconTile icon="notifications" fill="infoFill" />}
        trailing={
          <Toggle accessibilityLabel="Notifications" isOn={notificationsOn} onChange={toggleNotifications} />
        }
      />
      {status === 'denied' && (
        <Notice
          message="Your phone is blocking notifications from Fellmark."
          action={{ label: 'Allow', onPress: allowNotifications }}
        />
      )}
      {status === 'pending' && (
        <Notice
          icon="cloud-offline"
          message="This change hasn’t reached the server yet."
          action={{ label: 'Try again', onPress: synchronizeRegistration }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ withNotice: { paddingBottom: SPACING.cardPadding } });
