import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { HeroMessage } from '../../../components/shared/HeroMessage';
import type { Grant } from '../../../domain/entitlement/entitlement';
import { formatDate } from '../../../domain/format';
import { useServices } from '../../../hooks/useServices';

function describeGrant(grant: Grant | null, nowMs: number) {
  if (!grant) {
    return {
      title: 'No access to claim',
      message: 'If you were expecting some, ask which address it was given to.',
    };
  }
  const endDate = formatDate(grant.expiresAtMs, 'dayMonthAndYear');
  return nowMs < grant.expiresAtMs
    ? { title: 'Access granted', message: `Every Plus feature is yours until ${endDate}.` }
    : { title: 'Your access has ended', message: `It ran until ${endDate}.` };
}

export function GrantHero({ children }: { children: ReactNode }) {
  const { entitlement, platform } = useServices();
  const grant = useStore(entitlement.store, (state) => state.grant);
  return (
    <HeroMessage label="Fellmark Plus" {...describeGrant(grant, platform.clock.getNowMs())}>
      {children}
    </HeroMessage>
  );
}
