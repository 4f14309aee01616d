import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddButton } from '../../components/AddButton';
import { Banner } from '../../components/Banner';
import { ChoiceChips } from '../../components/ChoiceChips';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { SectionedList } from '../../components/SectionedList';
import { useAsyncTask } from '../../components/useAsyncTask';
import type { AdminMember } from '../../domain/records';
import { createSearch } from '../../domain/search';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { useProfile } from '../../state/hooks';
import { useListMembersQuery } from '../../state/memberEndpoints';
import { CongregationCard } from './CongregationCard';
import { MemberRow } from './MemberRow';
import { MembersPlaceholder } from './MembersPlaceholder';
import { listGroupNames, matchesFilter, MEMBER_FILTERS, type MemberFilter } from './memberFilters';

interface Criteria {
  query: string;
  filter: MemberFilter;
  groupName: string | null;
}

const DEFAULT_CRITERIA: Criteria = { query: '', filter: 'all', groupName: null };
const NO_MEMBERS: AdminMember[] = [];

function getSearchText({ displayName, email, groupName }: AdminMember): string {
  return [displayName, email, groupName].join(' ');
}

export function MemberList(): ReactElement {
  const { t } = useTranslation('members');
  const navigation = useNavigation();
  const ownId = useProfile().member.id;
  const { data, error, isFetching, refetch } = useListMembersQuery();
  const refresh = useAsyncTask();
  const [criteria, setCriteria] = useState(DEFAULT_CRITERIA);

  const members = data ?? NO_MEMBERS;
  const searchMembers = useMemo(() => createSearch(members, getSearchText), [members]);
  const groupNames = useMemo(() => listGroupNames(members), [members]);
  // A group ends when its last member leaves it, even while it is selected.
  const selectedGroup = groupNames.find(name => name === criteria.groupName) ?? null;
  const matches = searchMembers(criteria.query).filter(
    member =>
      matchesFilter(member, criteria.filter) &&
      (selectedGroup === null || member.groupName === selectedGroup),
  );
  const activeMembers = members.filter(member => member.active);
  const unsentCount = activeMembers.filter(
    member => member.accessStatus === 'invitation_unsent',
  ).length;

  const header = (
    <>
      <CongregationCard />
      {data && error && <Notice tone="warning" message={getErrorMessage(error)} />}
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
      {groupNames.length > 0 && (
        <ChoiceChips
          label={t('list.groupFilter')}
          layout="scroll"
          options={[null, ...groupNames].map(value => ({
            value,
            label: value ?? t('list.allGroups'),
          }))}
          value={selectedGroup}
          onChange={groupName => setCriteria({ ...criteria, groupName })}
        />
      )}
    </>
  );
  const noMatch = (
    <EmptyState
      icon="search-outline"
      title={t('list.noMatchTitle')}
      message={t('list.noMatchMessage')}
      action={{ label: t('list.clearFilters'), onPress: () => setCriteria(DEFAULT_CRITERIA) }}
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
        empty={
          data ? (
            noMatch
          ) : (
            <MembersPlaceholder error={error} isFetching={isFetching} refetch={refetch} />
          )
        }
        footer={members.length === 1 && matches.length === 1 ? invitationPrompt : null}
        isRefreshing={refresh.isRunning}
        onRefresh={() => refresh.runTask(refetch)}
      />
      {data && (
        <AddButton label={t('list.add')} onPress={() => navigation.navigate('MemberForm')} />
      )}
    </>
  );
}
