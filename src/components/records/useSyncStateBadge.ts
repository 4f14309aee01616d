import { useTranslation } from 'react-i18next';
import type { SyncState } from '../../domain/records';
import type { BadgeProps } from '../Badge';

type SyncStateBadge = Required<Pick<BadgeProps, 'label' | 'tone' | 'icon'>>;

const BADGE_PROPS = {
  pending: { tone: 'warning', icon: 'cloud-upload-outline' },
  conflict: { tone: 'neutral', icon: 'swap-horizontal' },
  rejected: { tone: 'danger', icon: 'alert-circle-outline' },
} as const;

/** How a list marks a record that is not synced. Returns null for a synced one. */
export function useSyncStateBadge(syncState: SyncState): SyncStateBadge | null {
  const { t } = useTranslation();
  return syncState === 'synced'
    ? null
    : { ...BADGE_PROPS[syncState], label: t(`syncState.${syncState}`) };
}
