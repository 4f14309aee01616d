import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../components/ConfirmationSheet';
import { IconButton } from '../components/IconButton';
import { showFailureToast } from '../components/toast';
import { useDiscardTimerMutation } from '../state/timerEndpoints';

export function DiscardTimerButton({ onDiscarded }: { onDiscarded(): void }): ReactElement {
  const { t } = useTranslation(['log', 'common']);
  const [isConfirming, setIsConfirming] = useState(false);
  const [discardTimer] = useDiscardTimerMutation();

  function confirmDiscard(): void {
    setIsConfirming(false);
    discardTimer().unwrap().then(onDiscarded, showFailureToast);
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        color="textMuted"
        label={t('discardTimer.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isVisible={isConfirming}
        isDestructive
        icon="timer-outline"
        title={t('discardTimer.title')}
        message={t('discardTimer.message')}
        confirmLabel={t('common:actions.discardTime')}
        cancelLabel={t('discardTimer.cancel')}
        onConfirm={confirmDiscard}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
