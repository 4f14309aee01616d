import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { QueryStatus } from '../QueryStatus';

/** Shown while the member query has no result, or none that holds the requested member. */
export function MemberPlaceholder({ query }: ComponentProps<typeof QueryStatus>): ReactElement {
  const { t } = useTranslation('members');
  if (!query.currentData) {
    return <QueryStatus query={query} />;
  }
  return (
    <EmptyState
      icon="person-outline"
      title={t('detail.missingTitle')}
      message={t('detail.missingMessage')}
    />
  );
}
