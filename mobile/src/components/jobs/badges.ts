import type { JobStatus, Notification } from '@lotmark/domain';

import type { Tone } from '../../theme';
import type { IconName } from '../common/ui/icon';

interface Badge {
  icon: IconName;
  tone: Tone;
}

export const STATUS_BADGES: Record<JobStatus, Badge> = {
  requested: { icon: 'document-text', tone: 'neutral' },
  scheduled: { icon: 'calendar', tone: 'info' },
  assigned: { icon: 'person', tone: 'info' },
  inspecting: { icon: 'clipboard', tone: 'warning' },
  submitted: { icon: 'paper-plane', tone: 'review' },
  reviewed: { icon: 'shield-checkmark', tone: 'review' },
  approved: { icon: 'thumbs-up', tone: 'success' },
  purchased: { icon: 'key', tone: 'success' },
  closed: { icon: 'checkmark-done', tone: 'success' },
  rejected: { icon: 'thumbs-down', tone: 'danger' },
  lost: { icon: 'flag', tone: 'danger' },
  cancelled: { icon: 'ban', tone: 'neutral' },
};

export const EVENT_BADGES: Record<Notification['type'], Badge> = {
  requested: STATUS_BADGES.requested,
  scheduled: STATUS_BADGES.scheduled,
  assigned: STATUS_BADGES.assigned,
  reassigned: { icon: 'swap-horizontal', tone: 'info' },
  inspectionStarted: STATUS_BADGES.inspecting,
  inspectionSubmitted: STATUS_BADGES.submitted,
  vinOverridden: { icon: 'barcode', tone: 'warning' },
  inspectionAccepted: STATUS_BADGES.reviewed,
  inspectionReturned: { icon: 'arrow-undo', tone: 'danger' },
  approved: STATUS_BADGES.approved,
  rejected: STATUS_BADGES.rejected,
  purchased: STATUS_BADGES.purchased,
  overrun: { icon: 'trending-up', tone: 'warning' },
  lost: STATUS_BADGES.lost,
  paid: STATUS_BADGES.closed,
  cancelled: STATUS_BADGES.cancelled,
  commented: { icon: 'chatbubble', tone: 'info' },
};
