import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddButton } from '../components/AddButton';
import { LocalErrorState } from '../components/LocalErrorState';
import { Notice } from '../components/Notice';
import { SectionScreen } from '../components/SectionScreen';
import { SectionedList } from '../components/SectionedList';
import { SegmentedControl } from '../components/SegmentedControl';
import { useSyncRefresh } from '../components/records/useSyncRefresh';
import { getStartOfDay, haveSameOffset } from '../domain/localTime';
import type { Stored, Talk } from '../domain/records';
import type { TalkPeriod } from '../domain/talks';
import { useFormatters } from '../i18n/formatters';
import type { ScreenProps } from '../navigation/routes';
import { useAppSelector, useNow, useProfile } from '../state/hooks';
import { useListTalksQuery } from '../state/talkEndpoints';
import { MeetingsEmptyState } from './MeetingsEmptyState';
import { TalkCard } from './TalkCard';
import { groupTalksByMonth } from './groupTalksByMonth';

const PERIODS: TalkPeriod[] = ['upcoming', 'past'];

export function MeetingsScreen({ navigation }: ScreenProps<'Meetings'>): ReactElement {
  const { t } = useTranslation(['meetings', 'common']);
  const formatters = useFormatters();
  const refreshProps = useSyncRefresh();
  const { member, congregation } = useProfile();
  const { timezone } = congregation;
  const phoneTimeZone = useAppSelector(state => state.clock.timeZone);
  const startOfToday = getStartOfDay(useNow(), timezone);
  const [period, setPeriod] = useState<TalkPeriod>('upcoming');
  const { currentData: talks, error, refetch } = useListTalksQuery({ period, startOfToday });
  const sections = useMemo(
    () => groupTalksByMonth(talks ?? [], timezone, startOfToday, formatters),
    [talks, timezone, startOfToday, formatters],
  );

  const isSecretary = member.role === 'secretary';
  // The empty list of upcoming talks has its own button.
  const hasAddButton = isSecretary && (period === 'past' || sections.length > 0);
  const isPhoneInOtherZone =
    phoneTimeZone !== timezone &&
    talks?.some(talk => !haveSameOffset(phoneTimeZone, timezone, talk.date));

  function addTalk(): void {
    navigation.navigate('TalkForm');
  }

  function getPressHandler(talk: Stored<Talk>): (() => void) | undefined {
    if (isSecretary && !talk.deleted) {
      return () => navigation.navigate('TalkForm', { talkId: talk.id });
    }
    return talk.syncState === 'rejected' ? () => navigation.navigate('SyncStatus') : undefined;
  }

  return (
    <SectionScreen title={t('common:sections.Meetings')}>
      <SectionedList
        {...refreshProps}
        layout="cards"
        initialItemCount={7}
        hasAddButton={hasAddButton}
        sections={sections}
        getItemKey={talk => talk.id}
        renderItem={talk => (
          <TalkCard
            talk={talk}
            timeZone={timezone}
            isNext={period === 'upcoming' && talk === talks?.[0]}
            onPress={getPressHandler(talk)}
          />
        )}
        header={
          <>
            <SegmentedControl<TalkPeriod>
              options={PERIODS.map(value => ({ value, label: t(`periods.${value}`) }))}
              value={period}
              onChange={setPeriod}
            />
            {isPhoneInOtherZone && (
              <Notice
                icon="globe-outline"
                message={t('timeZoneNotice', { city: formatters.formatTimeZone(timezone) })}
              />
            )}
          </>
        }
        empty={
          error ? (
            <LocalErrorState failure={error} onRetry={refetch} />
          ) : (
            talks && (
              <MeetingsEmptyState period={period} onAdd={isSecretary ? addTalk : undefined} />
            )
          )
        }
      />
      {hasAddButton && <AddButton label={t('addTalk')} onPress={addTalk} />}
    </SectionScreen>
  );
}
