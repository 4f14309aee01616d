import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ConfirmationSheet } from '../components/ConfirmationSheet';
import { showFailureToast, showSuccessToast } from '../components/toast';
import { useAsyncTask, type AsyncTask } from '../components/useAsyncTask';
import { describeUnsentRecords } from '../i18n/describeUnsentRecords';
import { useAppDispatch } from '../state/hooks';
import { revokeToken } from '../state/sessionThunks';
import {
  completeSignIn,
  verifyCredentials,
  type Credentials,
  type VerifiedSignIn,
} from '../state/signInThunks';

interface SignIn extends AsyncTask {
  signIn(credentials: Credentials): Promise<void>;
  /** Render this. It asks before another member's unsent changes are erased. */
  warningSheet: ReactElement | null;
}

/** `onCancel` is called when the user answers the warning by keeping the other member's data. */
export function useSignIn(onCancel?: () => void): SignIn {
  const { t } = useTranslation(['signIn', 'sync']);
  const dispatch = useAppDispatch();
  const task = useAsyncTask();
  const [blockedSignIn, setBlockedSignIn] = useState<VerifiedSignIn | null>(null);

  async function storeSignIn(verifiedSignIn: VerifiedSignIn): Promise<void> {
    setBlockedSignIn(null);
    try {
      await dispatch(completeSignIn(verifiedSignIn));
      if (verifiedSignIn.isByLink) {
        showSuccessToast(t('signedInByLink'));
      }
    } catch (error) {
      // Switching accounts unmounts the calling screen, so only a toast can show this.
      showFailureToast(error);
    }
  }

  function signIn(credentials: Credentials): Promise<void> {
    Keyboard.dismiss();
    return task.runTask(async () => {
      const verifiedSignIn = await dispatch(verifyCredentials(credentials));
      if (verifiedSignIn.unsentRecords.length > 0) {
        setBlockedSignIn(verifiedSignIn);
      } else {
        await storeSignIn(verifiedSignIn);
      }
    });
  }

  const warningSheet = blockedSignIn && (
    <ConfirmationSheet
      isVisible
      isDestructive
      icon="cloud-offline-outline"
      title={t('sync:unsent.title', { count: blockedSignIn.unsentRecords.length })}
      message={t('replaceData.message', {
        name: blockedSignIn.response.member.displayName,
        changes: describeUnsentRecords(blockedSignIn.unsentRecords),
      })}
      cancelLabel={t('replaceData.cancel')}
      confirmLabel={t('replaceData.confirm')}
      onConfirm={() => task.runTask(() => storeSignIn(blockedSignIn))}
      onCancel={() => {
        dispatch(revokeToken(blockedSignIn.response.token));
        setBlockedSignIn(null);
        onCancel?.();
      }}
    />
  );

  return { ...task, signIn, warningSheet };
}
