import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/AppText';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { PersonHeading } from '../components/PersonHeading';
import { ScreenScroll } from '../components/ScreenScroll';
import { SectionHeader } from '../components/SectionHeader';
import { StackScreen } from '../components/StackScreen';
import { useMemberRows } from '../components/records/useMemberRows';
import type { ScreenProps } from '../navigation/routes';
import { useProfile } from '../state/hooks';

export function AccountScreen({ navigation }: ScreenProps<'Account'>): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { member, congregation } = useProfile();
  const memberRows = useMemberRows(member);
  return (
    <StackScreen title={t('account.title')}>
      <ScreenScroll>
        <PersonHeading name={member.displayName} />
        <ListGroup>
          <ListRow icon="mail-outline" title={t('common:labels.email')} subtitle={member.email} />
          <ListRow
            icon="key-outline"
            title={member.hasPassword ? t('password.change') : t('password.set')}
            subtitle={member.hasPassword ? undefined : t('password.setHint')}
            onPress={() => navigation.navigate('Password')}
          />
        </ListGroup>
        <SectionHeader title={t('common:labels.congregation')} />
        <ListGroup>
          <ListRow
            icon="business-outline"
            title={congregation.name}
            subtitle={t('account.congregationCode', { code: congregation.code })}
          />
          {memberRows}
        </ListGroup>
        <AppText variant="secondary" color="textMuted" isCentered>
          {t('account.hint')}
        </AppText>
      </ScreenScroll>
    </StackScreen>
  );
}
