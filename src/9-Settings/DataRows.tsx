import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { showFailureToast } from '../components/toast';
import { useAsyncTask } from '../components/useAsyncTask';
import { exportLocalData } from '../state/accountThunks';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { DeletionSheet } from './DeletionSheet';
import { SignOutSheet } from './SignOutSheet';

/** Export, About, Sign out and, while there is a session to file the request, Delete my data. */
export function DataRows(): ReactElement {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const hasSession = useAppSelector(state => state.session.token !== null);
  const { runTask, isRunning: isExporting } = useAsyncTask();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deletion' | null>(null);

  return (
    <>
      <ListGroup>
        <ListRow
          icon="download-outline"
          title={t('data.export')}
          value={isExporting ? t('data.exporting') : undefined}
          onPress={() => runTask(() => dispatch(exportLocalData()).catch(showFailureToast))}
        />
        <ListRow
          icon="information-circle-outline"
          title={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
        <ListRow
          icon="log-out-outline"
          title={t('signOut.action')}
          hasChevron={false}
          onPress={() => setOpenSheet('signOut')}
        />
        {hasSession && (
          <ListRow
            icon="trash-outline"
            iconColor="danger"
            title={t('deletion.action')}
            titleColor="danger"
            hasChevron={false}
            onPress={() => setOpenSheet('deletion')}
          />
        )}
      </ListGroup>
      {openSheet === 'signOut' && <SignOutSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'deletion' && <DeletionSheet onClose={() => setOpenSheet(null)} />}
    </>
  );
}
