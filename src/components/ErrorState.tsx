import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';

interface ErrorStateProps {
  /** What happened and what to do, usually from `getErrorMessage`. */
  message: string;
  onRetry(): unknown;
  isRetrying?: boolean;
  title?: string;
  icon?: IconName;
}

export function ErrorState({
  message,
  onRetry,
  isRetrying,
  title,
  icon = 'cloud-offline-outline',
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={icon}
      title={title ?? t('loadFailed')}
      message={message}
      action={{ label: t('actions.retry'), icon: 'refresh', onPress: onRetry, isBusy: isRetrying }}
    />
  );
}
