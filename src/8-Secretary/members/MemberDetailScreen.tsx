import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ScreenScroll } from '../../components/ScreenScroll';
import { StackScreen } from '../../components/StackScreen';
import type { ScreenProps } from '../../navigation/routes';
import { useListMembersQuery } from '../../state/memberEndpoints';
import { MemberDetails } from './MemberDetails';
import { MemberPlaceholder } from './MemberPlaceholder';

export function MemberDetailScreen({
  navigation,
  route,
}: ScreenProps<'MemberDetail'>): ReactElement {
  const { t } = useTranslation('members');
  const { memberId } = route.params;
  const { data: members, ...query } = useListMembersQuery();
  const member = members?.find(({ id }) => id === memberId);

  return (
    <StackScreen
      title={t('detail.title')}
      footer={
        member?.active && (
          <Button
            icon="create-outline"
            label={t('edit')}
            onPress={() => navigation.navigate('MemberForm', { memberId })}
          />
        )
      }
    >
      <ScreenScroll>
        {member ? <MemberDetails member={member} /> : <MemberPlaceholder query={query} />}
      </ScreenScroll>
    </StackScreen>
  );
}
