import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/FormScreen';
import type { ScreenProps } from '../../navigation/routes';
import { useListMembersQuery } from '../../state/memberEndpoints';
import { MemberForm } from './MemberForm';
import { MemberPlaceholder } from './MemberPlaceholder';
import { listGroupNames } from './memberFilters';

export function MemberFormScreen({ route }: ScreenProps<'MemberForm'>): ReactElement {
  const { t } = useTranslation('members');
  const { data: members = [], ...query } = useListMembersQuery(undefined, {
    refetchOnMountOrArgChange: false,
  });
  const memberId = route.params?.memberId;
  const member = members.find(({ id }) => id === memberId);

  if (memberId && !member) {
    return (
      <FormScreen title={t('edit')}>
        <MemberPlaceholder query={query} />
      </FormScreen>
    );
  }
  return <MemberForm member={member} groupNames={listGroupNames(members)} />;
}
