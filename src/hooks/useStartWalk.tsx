import { useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useAccessProblem } from '../components/shared/LocationAccessMessage';
import { LocationExplanationSheet } from '../components/shared/LocationExplanationSheet';
import { ConfirmSheet, showToast } from '../components/ui';
import type { CurrentWalk } from '../domain/walks/walk';
import { hasPreciseAccess, type LocationAccess } from '../platform/location';
import { useRootNavigation } from './useRootNavigation';
import { useServices } from './useServices';

type PlanLink = Pick<CurrentWalk, 'planId' | 'title'>;

/** Takes the walker from a Start button, through location access, to Tracking. The caller renders `startSheets`. */
export function useStartWalk() {
  const { locationAccess, recording, walks } = useServices();
  const navigation = useRootNavigation();
  const isFirstWalk = useStore(walks.store, (state) => state.walks.length === 0);
  const [isExplanationOpen, setIsExplanationOpen] = useState(false);
  const [refusedAccess, setRefusedAccess] = useState<LocationAccess | null>(null);
  const planLinkRef = useRef<PlanLink>(undefined);

  async function startWithAccess(access: LocationAccess): Promise<void> {
    if (!hasPreciseAccess(access)) return setRefusedAccess(access);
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
    // Android stays 'undetermined' after the first refusal.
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
      {refusedAccess && <AccessProblemSheet access={refusedAccess} onClose={() => setRefusedAccess(null)} />}
    </>
  );

  return { startWalk, startSheets };
}

function AccessProblemSheet({ access, onClose }: { access: LocationAccess; onClose: () => void }) {
  const problem = useAccessProblem(access);
  return (
    problem && (
      <ConfirmSheet
        title={problem.title}
        message={problem.message}
        confirmLabel={problem.action.label}
        cancelLabel="Not now"
        onConfirm={problem.action.onPress}
        onClose={onClose}
      />
    )
  );
}
