import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddButton } from '../components/AddButton';
import { ChoiceChips } from '../components/ChoiceChips';
import { EmptyState } from '../components/EmptyState';
import { SectionedList } from '../components/SectionedList';
import { ContactRow } from '../components/records/ContactRow';
import type { ScrollOptions } from '../components/useScrollProps';
import {
  CONTACT_FILTERS,
  filterContacts,
  getScheduleGroup,
  SCHEDULE_GROUPS,
  type ContactFilter,
  type ContactSummary,
} from '../domain/contacts';
import { createSearch } from '../domain/search';
import { useFormatters } from '../i18n/formatters';
import { useToday } from '../state/hooks';

interface ContactListProps extends ScrollOptions {
  contacts: ContactSummary[];
  onAdd(): void;
}

function getSearchText({ label, address, topics }: ContactSummary): string {
  return [label, address, ...topics].join(' ');
}

export function ContactList({ contacts, onAdd, ...scrollOptions }: ContactListProps): ReactElement {
  const { t } = useTranslation(['visits', 'common']);
  const { formatNumber, formatRelativeDate } = useFormatters();
  const today = useToday();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<ContactFilter>('all');

  const searchContacts = useMemo(() => createSearch(contacts, getSearchText), [contacts]);
  const searchResults = searchContacts(query);
  const visibleContacts = filterContacts(searchResults, filter, today);
  const hasMatches = visibleContacts.length > 0;

  const sections = SCHEDULE_GROUPS.map(group => ({
    key: group,
    title: t(`list.groups.${group}`),
    data: visibleContacts.filter(contact => getScheduleGroup(contact.nextVisitAt, today) === group),
  }));
  const filterOptions = CONTACT_FILTERS.map(value => {
    const total = formatNumber(filterContacts(searchResults, value, today).length);
    return { value, label: t(`list.filters.${value}`, { total }) };
  });

  function getDetail({ address, nextVisitAt, lastVisitDate }: ContactSummary): string {
    // The address matters most when a visit is planned, or when the search may have matched it.
    const isAddressPreferred = address !== '' && (nextVisitAt !== null || query !== '');
    return isAddressPreferred || lastVisitDate === null
      ? address
      : t('list.lastVisit', { relativeDate: formatRelativeDate(lastVisitDate, today) });
  }

  function showAllContacts(): void {
    setQuery('');
    setFilter('all');
  }

  return (
    <>
      <SectionedList
        {...scrollOptions}
        hasAddButton={hasMatches}
        sections={sections}
        getItemKey={contact => contact.id}
        renderItem={contact => (
          <ContactRow contact={contact} detail={getDetail(contact)} today={today} />
        )}
        search={{ placeholder: t('list.search'), value: query, onChange: setQuery }}
        filters={
          <ChoiceChips<ContactFilter>
            layout="scroll"
            label={t('list.filter')}
            options={filterOptions}
            value={filter}
            onChange={setFilter}
          />
        }
        empty={
          <EmptyState
            icon="search-outline"
            title={t('common:noMatch')}
            message={t('list.noMatchMessage')}
            action={{ label: t('common:actions.showEveryone'), onPress: showAllContacts }}
            actionVariant="outline"
          />
        }
      />
      {hasMatches && <AddButton label={t('list.add')} onPress={onAdd} />}
    </>
  );
}
