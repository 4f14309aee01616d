import { useMemo, useReducer, type ReactElement } from 'react';
import { UnsavedFormCountContext } from '../components/form/useUnsavedChanges';
import { useAppSelector } from '../state/hooks';
import { selectSessionStatus } from '../state/sessionSlice';
import { RootStack } from './RootStack';

/** Shows the session's screens. Sign-in waits for unsaved forms, which it would otherwise close. */
export function SessionStack(): ReactElement {
  const sessionStatus = useAppSelector(selectSessionStatus);
  const [unsavedFormCount, changeUnsavedFormCount] = useReducer(
    (count: number, change: number) => count + change,
    0,
  );
  const status = sessionStatus === 'expired' && unsavedFormCount > 0 ? 'signedIn' : sessionStatus;
  const stack = useMemo(() => <RootStack status={status} />, [status]);

  return <UnsavedFormCountContext value={changeUnsavedFormCount}>{stack}</UnsavedFormCountContext>;
}
