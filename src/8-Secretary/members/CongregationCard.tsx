import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useFormatters } from '../../i18n/formatters';
import { useProfile } from '../../state/hooks';

export function CongregationCard(): ReactElement {
  const { t } = useTranslation('members');
  const { formatTimeZone } = useFormatters();
  const navigation = useNavigation();
  const { name, code, deadlineDay, timezone } = useProfile().congregation;
  return (
    <ListGroup>
      <ListRow
        icon="business-outline"
        title={t('list.congregation', { name, code })}
        subtitle={t('list.deadline', { day: deadlineDay, city: formatTimeZone(timezone) })}
        onPress={() => navigation.navigate('CongregationSettings')}
      />
    </ListGroup>
  );
}
