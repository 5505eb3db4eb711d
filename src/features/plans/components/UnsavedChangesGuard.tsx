import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmSheet } from '../../../components/ui';
import { useRootNavigation } from '../../../hooks/useRootNavigation';

/** Requests confirmation before a navigation action removes the screen. */
export function UnsavedChangesGuard({ isEnabled }: { isEnabled: boolean }) {
  const navigation = useRootNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isEnabled, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  return (
    blockedAction && (
      <ConfirmSheet
        title="Discard your changes?"
        message="They haven’t been saved."
        confirmLabel="Discard changes"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
