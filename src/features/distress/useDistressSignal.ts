import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';

/** Runs the signal for as long as the screen is focused, and returns its state. */
export function useDistressSignal() {
  const { store, startSignal } = useServices().distress;

  useFocusEffect(
    useCallback(() => {
      const stopSignal = startSignal();
      AccessibilityInfo.announceForAccessibility('Distress signal started. Six flashes a minute.');
      return () => {
        stopSignal();
        AccessibilityInfo.announceForAccessibility('Distress signal stopped.');
      };
    }, [startSignal]),
  );

  return useStore(store);
}
