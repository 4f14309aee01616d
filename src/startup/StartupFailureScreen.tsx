import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { ConfirmationSheet } from '../components/ConfirmationSheet';
import { ErrorState } from '../components/ErrorState';
import { Screen } from '../components/Screen';
import { ScreenScroll } from '../components/ScreenScroll';
import { useAsyncTask } from '../components/useAsyncTask';
import type { Failure } from '../domain/errors';
import { getErrorMessage } from '../i18n/getErrorMessage';
import { useAppDispatch } from '../state/hooks';
import { eraseLocalData, restoreSession } from '../state/sessionThunks';

export function StartupFailureScreen({ failure }: { failure: Failure }): ReactElement {
  const { t } = useTranslation('startup');
  const dispatch = useAppDispatch();
  const { runTask, isRunning: isRetrying } = useAsyncTask();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);

  function resetApp(): void {
    setIsConfirmingReset(false);
    // If erasing fails, this screen opens again with the code `erase_failed`.
    dispatch(eraseLocalData()).catch(console.error);
  }

  return (
    <Screen>
      <ScreenScroll>
        <ErrorState
          icon="lock-closed-outline"
          title={t('title')}
          message={getErrorMessage(failure)}
          onRetry={() => runTask(() => dispatch(restoreSession()))}
          isRetrying={isRetrying}
        />
        <Button
          label={t('reset.open')}
          variant="flat"
          color="danger"
          isDisabled={isRetrying}
          onPress={() => setIsConfirmingReset(true)}
        />
      </ScreenScroll>
      <ConfirmationSheet
        isVisible={isConfirmingReset}
        isDestructive
        icon="trash-outline"
        title={t('reset.title')}
        message={t('reset.message')}
        cancelLabel={t('reset.cancel')}
        confirmLabel={t('reset.confirm')}
        onConfirm={resetApp}
        onCancel={() => setIsConfirmingReset(false)}
      />
    </Screen>
  );
}
