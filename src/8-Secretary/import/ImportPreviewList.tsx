import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/schemas';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SectionedList } from '../../components/SectionedList';
import { joinDetails } from '../../i18n/formatters';

type Row = Schemas['FaultyRow'] | Schemas['MemberRow'] | Schemas['ExistingRow'];

interface ImportPreviewListProps {
  preview: Schemas['ImportPreview'];
  header: ReactElement;
}

export function ImportPreviewList({ preview, header }: ImportPreviewListProps): ReactElement {
  const { t } = useTranslation('secretary');
  return (
    <SectionedList<Row>
      header={header}
      sections={[
        { key: 'faulty', title: t('import.faultySection'), data: preview.faultyRows },
        { key: 'new', title: t('import.newSection'), data: preview.newRows },
        { key: 'existing', title: t('import.existingSection'), data: preview.existingRows },
      ]}
      getItemKey={row => String(row.rowNumber)}
      renderItem={row => <PreviewRow row={row} />}
      empty={<Notice message={t('import.noRows')} />}
    />
  );
}

function PreviewRow({ row }: { row: Row }): ReactElement {
  const { t } = useTranslation(['secretary', 'common']);
  const { rowNumber, displayName: name } = row;

  if ('fault' in row) {
    return (
      <ListRow
        icon="alert-circle-outline"
        iconColor="warning"
        title={joinDetails([t('import.row', { rowNumber }), name])}
        subtitle={t(`import.faults.${row.fault}`, { value: row.value })}
      />
    );
  }
  if ('memberName' in row) {
    return (
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={row.memberName !== name && t('import.listedAs', { name: row.memberName })}
        trailing={!row.isActive && <Badge label={t('import.removed')} />}
      />
    );
  }
  const details = joinDetails([t(`common:roles.${row.role}`), row.groupName]);
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={`${details}\n${row.email ?? t('reports.onPaper')}`}
    />
  );
}
