import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { getLatestOpenMonth } from '../../domain/deadlines';
import { getServiceYear } from '../../domain/serviceYear';
import { useFormatters } from '../../i18n/formatters';
import { useCongregationDate } from '../../state/hooks';
import { useCsvExport } from '../useCsvExport';
import { ServiceYearSwitcher } from './ServiceYearSwitcher';

/** Chooses a service year and exports every member's record for it. */
export function RecordsExport({ onDone }: { onDone(): void }): ReactElement {
  const { t } = useTranslation('secretary');
  const { formatServiceYear } = useFormatters();
  const latestMonth = getLatestOpenMonth(useCongregationDate());
  const [serviceYear, setServiceYear] = useState(getServiceYear(latestMonth));
  const { exportCsv, isExporting } = useCsvExport();

  async function exportRecords(): Promise<void> {
    const fileName = t('record.allFileName', { serviceYear: formatServiceYear(serviceYear) });
    if (await exportCsv({ url: '/admin/records.csv', params: { serviceYear } }, fileName)) {
      onDone();
    }
  }

  return (
    <>
      <AppText color="textMuted">{t('record.exportAllMessage')}</AppText>
      <Card>
        <ServiceYearSwitcher value={serviceYear} onChange={setServiceYear} />
      </Card>
      <Button
        icon="share-outline"
        label={t('record.exportAllConfirm')}
        isBusy={isExporting}
        onPress={exportRecords}
      />
    </>
  );
}
