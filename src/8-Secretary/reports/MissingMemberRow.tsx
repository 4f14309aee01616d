import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/schemas';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { joinDetails } from '../../i18n/formatters';

interface MissingMemberRowProps {
  member: Schemas['MissingMember'];
  onPress(): void;
}

export function MissingMemberRow({ member, onPress }: MissingMemberRowProps): ReactElement {
  const { t } = useTranslation(['secretary', 'common']);
  return (
    <ListRow
      leading={<Avatar name={member.displayName} />}
      title={member.displayName}
      subtitle={
        member.accessStatus === 'paper'
          ? t('reports.onPaper')
          : joinDetails([t(`common:roles.${member.reportingRole}`), member.groupName])
      }
      numberOfLines={2}
      actionLabel={t('reports.enter')}
      aria-label={t('reports.enterFor', { name: member.displayName })}
      onPress={onPress}
    />
  );
}
