import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { countDaysBetween, DAYS_PER_WEEK, getYear } from '../../domain/calendar';
import { getScheduleGroup, type ContactSummary } from '../../domain/contacts';
import type { CalendarDate } from '../../domain/records';
import { capitalizeText, useFormatters, type DateStyle } from '../../i18n/formatters';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Badge } from '../Badge';
import { ListRow } from '../ListRow';

interface ContactRowProps {
  contact: ContactSummary;
  /** The text under the name. It follows the status, unless that is `active`. */
  detail: string;
  today: CalendarDate;
}

/** A contact and its next visit. Pressing the row opens the contact. */
export const ContactRow = memo(function ContactRowContent({
  contact: { id, label, status, nextVisitAt },
  detail,
  today,
}: ContactRowProps): ReactElement {
  const { t } = useTranslation('visits');
  const navigation = useNavigation();
  const subtitle =
    status === 'active' ? (
      detail
    ) : (
      <>
        <AppText variant="secondary" color={status === 'study' ? 'accent' : 'text'}>
          {t(`status.${status}`)}
        </AppText>
        {detail && ` · ${detail}`}
      </>
    );
  return (
    <ListRow
      leading={<Avatar name={label} />}
      title={label}
      subtitle={subtitle}
      numberOfLines={2}
      trailing={nextVisitAt && <NextVisitLabel date={nextVisitAt} today={today} />}
      onPress={() => navigation.navigate('ContactDetail', { contactId: id })}
    />
  );
});

function NextVisitLabel({ date, today }: Record<'date' | 'today', CalendarDate>): ReactElement {
  const { formatDate, formatRelativeDate } = useFormatters();
  if (getScheduleGroup(date, today) === 'due') {
    const label = capitalizeText(formatRelativeDate(date, today));
    return <Badge label={label} tone={date === today ? 'warning' : 'danger'} />;
  }
  return (
    <AppText variant="secondary" color="textMuted">
      {capitalizeText(formatDate(date, getShortestDateStyle(date, today)))}
    </AppText>
  );
}

function getShortestDateStyle(date: CalendarDate, today: CalendarDate): DateStyle {
  if (countDaysBetween(today, date) < DAYS_PER_WEEK) {
    return 'weekdayDayShort';
  }
  return getYear(date) === getYear(today) ? 'dayMonthShort' : 'dayMonthYearShort';
}
