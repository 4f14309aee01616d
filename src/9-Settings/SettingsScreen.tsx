import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../components/Avatar';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { ScreenScroll } from '../components/ScreenScroll';
import { SectionHeader } from '../components/SectionHeader';
import { StackScreen } from '../components/StackScreen';
import type { ScreenProps } from '../navigation/routes';
import { useProfile } from '../state/hooks';
import { DataRows } from './DataRows';
import { DisplayRows } from './DisplayRows';
import { ReminderSection } from './ReminderSection';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { member, congregation } = useProfile();
  return (
    <StackScreen title={t('common:titles.settings')}>
      <ScreenScroll>
        <ListGroup>
          <ListRow
            leading={<Avatar name={member.displayName} />}
            title={member.displayName}
            subtitle={t('profileSummary', {
              role: t(`common:roles.${member.role}`),
              congregation: congregation.name,
            })}
            numberOfLines={2}
            aria-label={t('account.open', { name: member.displayName })}
            onPress={() => navigation.navigate('Account')}
          />
        </ListGroup>
        <ReminderSection />
        <SectionHeader title={t('display.title')} />
        <DisplayRows />
        <SectionHeader title={t('data.title')} />
        <DataRows />
      </ScreenScroll>
    </StackScreen>
  );
}
