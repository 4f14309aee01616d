import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/EmptyState';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { ScreenScroll } from '../components/ScreenScroll';
import { useSyncRefresh } from '../components/records/useSyncRefresh';
import { getErrorMessage } from '../i18n/getErrorMessage';
import { useAppSelector } from '../state/hooks';
import { DataRows } from './DataRows';

/** The only screen of a member who was removed while signed in. */
export function AccessDeniedScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'errors']);
  const congregation = useAppSelector(state => state.session.profile?.congregation.name);
  const failureCode = useAppSelector(({ sync }) =>
    sync.isOnline ? sync.failure?.code : 'no_connection',
  );
  const { isRefreshing, onRefresh } = useSyncRefresh();
  const [hasChecked, setHasChecked] = useState(false);

  async function checkAccess(): Promise<void> {
    await onRefresh();
    setHasChecked(true);
  }

  return (
    <Screen>
      <ScreenScroll>
        <EmptyState
          icon="lock-closed-outline"
          title={t('errors:not_a_member')}
          message={t('accessDenied.message', { congregation })}
          action={{
            label: t('accessDenied.checkAgain'),
            icon: 'refresh',
            isBusy: isRefreshing,
            onPress: checkAccess,
          }}
        />
        {hasChecked && !isRefreshing && (
          <Notice
            tone="danger"
            message={
              failureCode === 'not_a_member'
                ? t('accessDenied.unchanged')
                : getErrorMessage({ code: failureCode })
            }
          />
        )}
        <DataRows />
      </ScreenScroll>
    </Screen>
  );
}
