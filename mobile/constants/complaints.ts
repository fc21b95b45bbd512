/** How each complaint status and category looks. */
import type { ComplaintCategory, ComplaintStatus } from '@lajur/core/complaints';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/components/ui/Text';

export const STATUS_STYLES: Record<ComplaintStatus, { tone: Tone; icon: IconName }> = {
  draft: { tone: 'muted', icon: 'pencil-circle' },
  queued: { tone: 'warning', icon: 'clock' },
  failed: { tone: 'danger', icon: 'alert-circle' },
  sent: { tone: 'info', icon: 'send-circle' },
  in_review: { tone: 'info', icon: 'eye-circle' },
  answered: { tone: 'success', icon: 'check-circle' },
  closed: { tone: 'muted', icon: 'check-circle' },
};

export const CATEGORY_ICONS: Record<ComplaintCategory, IconName> = {
  road_damage: 'road-variant',
  fare_payment: 'credit-card-outline',
  rest_area: 'coffee',
  staff_service: 'account-hard-hat',
  safety: 'shield-alert',
  other: 'dots-horizontal',
};

/** The categories for which the form recommends a phone call. */
export const URGENT_CATEGORIES: ReadonlySet<ComplaintCategory | null> = new Set(['road_damage', 'safety']);
