import { formatDateRelativeTo } from '../format';
import { type Entitlements, getAccessSource, OFFLINE_GRACE_MS } from './entitlement';
import { PRODUCT_LABELS } from './productLabels';

/** Returns one line on the state of Fellmark Plus, or null for a walker who has never had it. */
export function describeAccess(entitlements: Entitlements, nowMs: number): string | null {
  const formatDay = (timestampMs: number) => formatDateRelativeTo(timestampMs, nowMs, 'dayAndMonth');

  const source = getAccessSource(entitlements, nowMs);
  const entitlement = source && entitlements[source];
  if (!entitlement) return describeEndedAccess(entitlements);
  if (nowMs >= entitlement.expiresAtMs) {
    return `Go online by ${formatDay(entitlement.expiresAtMs + OFFLINE_GRACE_MS)} to confirm your access`;
  }

  const endDay = formatDay(entitlement.expiresAtMs);
  if (!('productId' in entitlement)) return `Access granted until ${endDay}`;
  return entitlement.trial
    ? `Free trial until ${endDay}`
    : `${PRODUCT_LABELS[entitlement.productId].name}, until ${endDay}`;
}

function describeEndedAccess({ subscription, grant }: Entitlements): string | null {
  // Still marked active: the offline grace period elapsed with no response from the server.
  if (subscription?.active || grant?.active) return 'Go online to confirm your access';
  if (subscription) return 'Your subscription has ended';
  return grant ? 'Your access has ended' : null;
}
