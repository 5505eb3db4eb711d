import type { ProductId } from '../server/purchaseContract';

export const PRODUCT_LABELS: Record<ProductId, { name: string; period: string }> = {
  fellmark_plus_monthly: { name: 'Monthly', period: 'a month' },
  fellmark_plus_quarterly: { name: 'Quarterly', period: 'every 3 months' },
};
