import { isSameYear } from 'date-fns/isSameYear';
import { formatDate } from '../format';
import { type Entitlements, getAccessSource, OFFLINE_GRACE_MS } from './entitlement';
import { PRODUCT_LABELS } from './productLabels';

/** Returns one line on the state of Fellmark Plus, or null for a walker who has never had it. */
export function describeAccess(entitlements: Entitlements, nowMs: number): string | null {
  const formatDay = (timestampMs: number) =>
    formatDate(timestampMs, isSameYear(timestampMs, nowMs) ? 'dayAndMonth' : 'dayMonthAndYear');

  const source = getAccessSource(entitlements, nowMs);
  const current = source && entitlements[source];
  if (!current) return describeEndedAccess(entitlements);
  if (nowMs >= current.expiresAtMs) {
    return `Go online by ${formatDay(current.expiresAtMs + OFFLINE_GRACE_MS)} to confirm your access`;
  }

  const endDay = formatDay(current.expiresAtMs);
  if (!('productId' in current)) return `Access granted until ${endDay}`;
  return current.trial
    ? `Free trial until ${endDay}`
    : `${PRODUCT_LABELS[current.productId].name}, until ${endDay}`;
}

function describeEndedAccess({ subscription, grant }: Entitlements): string | null {
  // Still marked active: the offline grace period elapsed with no answer from the server.
  if (subscription?.active || grant?.active) return 'Go online to confirm your access';
  if (subscription) return 'Your subscription has ended';
  return grant ? 'Your access has ended' : null;
}
