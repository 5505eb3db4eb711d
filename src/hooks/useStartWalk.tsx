import { useRef, useState } from 'react';
import { useStore } from 'zustand';
import { AccessProblemSheet } from '../components/shared/location/AccessProblemSheet';
import { LocationExplanationSheet } from '../components/shared/location/LocationExplanationSheet';
import { showToast } from '../components/ui';
import type { CurrentWalk } from '../domain/walks/walk';
import { hasPreciseAccess, type LocationAccess } from '../platform/location';
import { useRootNavigation } from './useRootNavigation';
import { useServices } from './useServices';

type PlanLink = Pick<CurrentWalk, 'planId' | 'title'>;

/** Obtains location access, starts recording and opens Tracking. The caller renders `startSheets`. */
export function useStartWalk() {
  const { locationAccess, recording, walks } = useServices();
  const navigation = useRootNavigation();
  const isFirstWalk = useStore(walks.store, (state) => state.walks.length === 0);
  const [isExplanationOpen, setIsExplanationOpen] = useState(false);
  const [insufficientAccess, setInsufficientAccess] = useState<LocationAccess | null>(null);
  const planLinkRef = useRef<PlanLink>(undefined);

  async function startWithAccess(access: LocationAccess): Promise<void> {
    if (!hasPreciseAccess(access)) return setInsufficientAccess(access);
    try {
      await recording.startWalk(planLinkRef.current);
      navigation.navigate('Tracking');
    } catch {
      showToast({ tone: 'error', message: 'The walk couldn’t be started. Free some space and try again.' });
    }
  }

  async function startWalk(planLink?: PlanLink): Promise<void> {
    planLinkRef.current = planLink;
    const access = await locationAccess.refreshAccess();
    // "While using" may come from Where am I, which never asks for "Always".
    if (access === 'undetermined' || (access === 'whileUsing' && isFirstWalk)) setIsExplanationOpen(true);
    else await startWithAccess(access);
  }

  async function requestAccessAndStart(): Promise<void> {
    const access = await locationAccess.requestAlwaysAccess();
    // Android stays 'undetermined' after the first denial.
    await startWithAccess(access === 'undetermined' ? 'denied' : access);
  }

  const startSheets = (
    <>
      {isExplanationOpen && (
        <LocationExplanationSheet
          onContinue={requestAccessAndStart}
          onClose={() => setIsExplanationOpen(false)}
        />
      )}
      {insufficientAccess && (
        <AccessProblemSheet access={insufficientAccess} onClose={() => setInsufficientAccess(null)} />
      )}
    </>
  );

  return { startWalk, startSheets };
}
