import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../components/BottomSheet';
import { ListRow } from '../components/ListRow';
import { showFailureToast } from '../components/toast';
import { getYear } from '../domain/calendar';
import { getScheduleGroup } from '../domain/contacts';
import type { CalendarDate, Contact } from '../domain/records';
import { capitalizeText, useFormatters } from '../i18n/formatters';
import { useUpdateContactMutation } from '../state/contactEndpoints';
import { useToday } from '../state/hooks';
import { NextVisitChips } from './NextVisitChips';

/** Shows the next visit, and opens a sheet that changes it with one tap. */
export function NextVisitRow({ contact: { id, nextVisitAt } }: { contact: Contact }): ReactElement {
  const { t } = useTranslation('visits');
  const { formatDate, formatRelativeDate } = useFormatters();
  const today = useToday();
  const [updateContact] = useUpdateContactMutation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function getRowText(): { title: string; subtitle: string } {
    if (nextVisitAt === null) {
      return { title: t('detail.planNextVisit'), subtitle: t('list.groups.unscheduled') };
    }
    const dateStyle = getYear(nextVisitAt) === getYear(today) ? 'weekdayDayMonth' : 'full';
    return {
      title: capitalizeText(formatDate(nextVisitAt, dateStyle)),
      subtitle: t('detail.nextVisit', { relativeDate: formatRelativeDate(nextVisitAt, today) }),
    };
  }

  async function saveNextVisit(date: CalendarDate | null): Promise<void> {
    const { error } = await updateContact({ id, changes: { nextVisitAt: date } });
    if (error) {
      showFailureToast(error);
    } else {
      setIsSheetVisible(false);
    }
  }

  return (
    <>
      <ListRow
        {...getRowText()}
        icon="calendar-outline"
        iconColor={getScheduleGroup(nextVisitAt, today) === 'due' ? 'warning' : 'accent'}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('nextVisit.title')}
        onClose={() => setIsSheetVisible(false)}
      >
        <NextVisitChips value={nextVisitAt} onChange={saveNextVisit} />
      </BottomSheet>
    </>
  );
}
