import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../components/BottomSheet';
import { IconButton } from '../components/IconButton';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { SheetRows } from '../components/SheetRows';
import { RecordsExport } from './records/RecordsExport';

export function MembersMenu(): ReactElement {
  const { t } = useTranslation('secretary');
  const navigation = useNavigation();
  // Both pages share one sheet, because iOS cannot present a modal while another is closing.
  const [page, setPage] = useState<'commands' | 'export' | null>(null);

  function closeMenu(): void {
    setPage(null);
  }

  function openImport(): void {
    closeMenu();
    navigation.navigate('MemberImport');
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('menu')}
        onPress={() => setPage('commands')}
      />
      <BottomSheet
        isVisible={page !== null}
        title={page === 'export' ? t('record.exportAll') : t('menu')}
        onClose={closeMenu}
      >
        {page === 'export' ? (
          <RecordsExport onDone={closeMenu} />
        ) : (
          <SheetRows>
            <ListGroup>
              <ListRow icon="download-outline" title={t('import.title')} onPress={openImport} />
              <ListRow
                icon="share-outline"
                title={t('record.exportAll')}
                onPress={() => setPage('export')}
              />
            </ListGroup>
          </SheetRows>
        )}
      </BottomSheet>
    </>
  );
}
