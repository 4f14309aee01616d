import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FailureNotice } from '../../components/FailureNotice';
import { Notice } from '../../components/Notice';
import { ScreenScroll } from '../../components/ScreenScroll';
import { StackScreen } from '../../components/StackScreen';
import { showErrorToast } from '../../components/toast';
import { MAX_REQUEST_BYTES } from '../../domain/limits';
import { useServices } from '../../platform/ServicesContext';
import { usePreviewMemberImportMutation } from '../../state/memberImportEndpoints';
import { ImportButton } from './ImportButton';
import { ImportPreviewList } from './ImportPreviewList';
import { ImportSummary } from './ImportSummary';

export function MemberImportScreen(): ReactElement {
  const { t } = useTranslation('secretary');
  const { files } = useServices();
  const [previewImport, { data: preview, originalArgs: file, error, isLoading }] =
    usePreviewMemberImportMutation();

  async function chooseFile(): Promise<void> {
    try {
      const result = await files.pickCsvFile(MAX_REQUEST_BYTES);
      if (result.status === 'picked') {
        await previewImport(result.file);
      } else if (result.status === 'tooLarge') {
        showErrorToast(t('import.tooLarge'));
      }
    } catch {
      showErrorToast(t('import.pickFailed'));
    }
  }

  if (!preview || !file) {
    return (
      <StackScreen
        title={t('import.title')}
        footer={<Button label={t('import.choose')} isBusy={isLoading} onPress={chooseFile} />}
      >
        <ScreenScroll>
          <FailureNotice failure={error} />
          <EmptyState
            icon="people-outline"
            title={t('import.introTitle')}
            message={t('import.introMessage')}
          />
          <Notice icon="shield-checkmark-outline" message={t('import.privacy')} />
        </ScreenScroll>
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title={t('import.title')}
      footer={
        preview.newRows.length > 0 ? (
          <ImportButton file={file} newRows={preview.newRows} />
        ) : (
          <Button label={t('import.chooseAnother')} onPress={chooseFile} />
        )
      }
    >
      <ImportPreviewList
        preview={preview}
        header={<ImportSummary fileName={file.name} preview={preview} onChangeFile={chooseFile} />}
      />
    </StackScreen>
  );
}
