import type { Entitlement } from '../../../services/api/types';
import type { ProductId } from '../../../services/billing';
import { formatDate } from '../../ui/formatting';

export const PRODUCT_LABELS: Record<ProductId, { name: string; period: string }> = {
  monthly: { name: 'Monthly', period: 'month' },
  yearly: { name: 'Yearly', period: 'year' },
};

export function formatEntitlement({ product, expires_at: expiresAt }: Entitlement): string {
  const plan = product ? `${PRODUCT_LABELS[product].name} plan` : 'Pro plan';
  return expiresAt ? `${plan}, paid until ${formatDate(expiresAt)}` : plan;
}
