import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../components/Notice';
import { ScreenScroll } from '../components/ScreenScroll';
import { StackScreen } from '../components/StackScreen';
import { useProfile } from '../state/hooks';
import { DataRows } from './DataRows';

/** Lets a member whose session has expired export or erase their data without signing in. */
export function LocalDataScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { member } = useProfile();
  return (
    <StackScreen title={t('data.title')}>
      <ScreenScroll>
        <Notice message={t('data.owner', { name: member.displayName })} />
        <DataRows />
      </ScreenScroll>
    </StackScreen>
  );
}
