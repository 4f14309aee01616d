import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/schemas';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FailureNotice } from '../../components/FailureNotice';
import { showSuccessToast } from '../../components/toast';
import type { FileContent } from '../../platform/services';
import { useImportMembersMutation } from '../../state/memberImportEndpoints';

interface ImportButtonProps {
  file: FileContent;
  newRows: Schemas['MemberRow'][];
}

export function ImportButton({ file, newRows }: ImportButtonProps): ReactElement {
  const { t } = useTranslation('secretary');
  const navigation = useNavigation();
  const [importMembers, { isLoading, error }] = useImportMembersMutation();
  const invitationCount = newRows.filter(row => row.email).length;

  async function confirmImport(): Promise<void> {
    const { data } = await importMembers(file);
    if (data) {
      showSuccessToast(t('import.done', { count: data.memberCount }));
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    }
  }

  return (
    <>
      <FailureNotice failure={error} />
      {invitationCount > 0 && (
        <AppText variant="secondary" color="textMuted" isCentered>
          {t('import.invitations', { count: invitationCount })}
        </AppText>
      )}
      <Button
        label={t('import.confirm', { count: newRows.length })}
        isBusy={isLoading}
        onPress={confirmImport}
      />
    </>
  );
}
