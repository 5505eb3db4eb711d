import type { ReactNode } from 'react';
import { PrivacyCover } from '../features/pin/components/PrivacyCover';
import { ErrorBoundary } from './ErrorBoundary';
import { ScreenErrorFallback } from './ErrorFallbacks';

/** Confines a rendering error to one screen, so that the others stay reachable. */
export function renderScreen({ children }: { children: ReactNode }) {
  return <ErrorBoundary Fallback={ScreenErrorFallback}>{children}</ErrorBoundary>;
}

export function renderPrivateScreen({ children }: { children: ReactNode }) {
  return (
    <>
      {renderScreen({ children })}
      <PrivacyCover />
    </>
  );
}
