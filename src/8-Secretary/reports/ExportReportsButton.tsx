import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import type { ReportFilter } from '../../state/adminReportEndpoints';
import { useCsvExport } from '../useCsvExport';

export function ExportReportsButton({ filter }: { filter: ReportFilter }): ReactElement {
  const { t } = useTranslation('secretary');
  const { exportCsv, isExporting } = useCsvExport();
  const { month, groupName } = filter;
  const fileName = groupName
    ? t('reports.groupFileName', { month, groupName })
    : t('reports.fileName', { month });
  return (
    <IconButton
      icon="share-outline"
      label={t('reports.export')}
      isDisabled={isExporting}
      onPress={() => exportCsv({ url: '/admin/reports.csv', params: filter }, fileName)}
    />
  );
}
