import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddButton } from '../../components/AddButton';
import { Banner } from '../../components/Banner';
import { ChoiceChips } from '../../components/ChoiceChips';
import { EmptyState } from '../../components/EmptyState';
import { SectionedList } from '../../components/SectionedList';
import { usePullToRefresh } from '../../components/usePullToRefresh';
import type { AdminMember } from '../../domain/records';
import { createSearch } from '../../domain/search';
import { useProfile } from '../../state/hooks';
import { useListMembersQuery } from '../../state/memberEndpoints';
import { QueryStatus } from '../QueryStatus';
import { GroupFilter } from '../reports/GroupFilter';
import { CongregationCard } from './CongregationCard';
import { MemberRow } from './MemberRow';
import { listGroupNames, matchesFilter, MEMBER_FILTERS, type MemberFilter } from './memberFilters';

interface Criteria {
  query: string;
  filter: MemberFilter;
  groupName?: string;
}

const DEFAULT_CRITERIA: Criteria = { query: '', filter: 'all' };
const NO_MEMBERS: AdminMember[] = [];

function getSearchText({ displayName, email, groupName }: AdminMember): string {
  return [displayName, email, groupName].join(' ');
}

export function MemberList(): ReactElement {
  const { t } = useTranslation(['members', 'common']);
  const navigation = useNavigation();
  const ownId = useProfile().member.id;
  const membersQuery = useListMembersQuery();
  const { data } = membersQuery;
  const refreshProps = usePullToRefresh(membersQuery.refetch);
  const [criteria, setCriteria] = useState(DEFAULT_CRITERIA);

  const members = data ?? NO_MEMBERS;
  const searchMembers = useMemo(() => createSearch(members, getSearchText), [members]);
  const groupNames = useMemo(() => listGroupNames(members), [members]);
  const matches = searchMembers(criteria.query).filter(
    member =>
      matchesFilter(member, criteria.filter) &&
      (!criteria.groupName || member.groupName === criteria.groupName),
  );
  const activeMembers = members.filter(member => member.active);
  const unsentCount = activeMembers.filter(
    member => member.accessStatus === 'invitation_unsent',
  ).length;

  const header = (
    <>
      <CongregationCard />
      <QueryStatus query={membersQuery} />
      {unsentCount > 0 && (
        <Banner
          icon="mail-unread-outline"
          title={t('list.unsent', { count: unsentCount })}
          action={{
            label: t('list.showUnsent'),
            onPress: () => setCriteria({ ...DEFAULT_CRITERIA, filter: 'notJoined' }),
          }}
        />
      )}
    </>
  );
  const filters = (
    <>
      <ChoiceChips
        label={t('list.roleFilter')}
        layout="scroll"
        options={MEMBER_FILTERS.map(value => ({ value, label: t(`list.filters.${value}`) }))}
        value={criteria.filter}
        onChange={filter => setCriteria({ ...criteria, filter })}
      />
      <GroupFilter
        groupNames={groupNames}
        value={criteria.groupName}
        onChange={groupName => setCriteria({ ...criteria, groupName })}
      />
    </>
  );
  const noMatch = (
    <EmptyState
      icon="search-outline"
      title={t('common:noMatch')}
      message={t('list.noMatchMessage')}
      action={{
        label: t('common:actions.showEveryone'),
        onPress: () => setCriteria(DEFAULT_CRITERIA),
      }}
      actionVariant="outline"
    />
  );
  const invitationPrompt = (
    <EmptyState
      icon="people-outline"
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
    />
  );

  return (
    <>
      <SectionedList
        hasAddButton
        header={header}
        search={
          data && {
            placeholder: t('list.search', { count: activeMembers.length }),
            value: criteria.query,
            onChange: query => setCriteria({ ...criteria, query }),
          }
        }
        filters={data && filters}
        sections={[{ key: 'members', data: matches }]}
        getItemKey={member => member.id}
        renderItem={member => <MemberRow member={member} isSelf={member.id === ownId} />}
        empty={data && noMatch}
        footer={members.length === 1 && matches.length === 1 ? invitationPrompt : null}
        {...refreshProps}
      />
      {data && <AddButton label={t('add')} onPress={() => navigation.navigate('MemberForm')} />}
    </>
  );
}
