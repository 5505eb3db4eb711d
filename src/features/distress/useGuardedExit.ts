import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { showToast } from '../../components/ui';
import { useRootNavigation } from '../../hooks/useRootNavigation';

/** Blocks Android's Back and any other removal of the screen. Returns the only function that removes it. */
export function useGuardedExit(): () => void {
  const navigation = useRootNavigation();
  const [isExiting, setIsExiting] = useState(false);

  usePreventRemove(!isExiting, () => showToast({ tone: 'info', message: 'Press Stop to end the signal.' }));

  useEffect(() => {
    if (isExiting) navigation.goBack();
  }, [isExiting, navigation]);

  return () => setIsExiting(true);
}
