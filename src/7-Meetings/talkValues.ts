import { getLocalDate } from '../domain/calendar';
import { toInstant, toLocalDateTime, type LocalDateTime } from '../domain/localTime';
import { suggestTalkStart, type TalkInput } from '../domain/talks';
import type { TalkFormData } from '../state/talkEndpoints';

/** The fields of the talk form. `date` and `time` are in the congregation's time zone. */
export interface TalkValues extends LocalDateTime {
  title: string;
  speaker: string;
  originCongregation: string;
}

export function getDefaultValues(
  { talk, latestTalkDate }: TalkFormData,
  timeZone: string,
  now: Date,
): TalkValues {
  const latestStart = latestTalkDate ? toLocalDateTime(latestTalkDate, timeZone) : null;
  const start = talk
    ? toLocalDateTime(talk.date, timeZone)
    : suggestTalkStart(latestStart, getLocalDate(now, timeZone));
  return {
    ...start,
    title: talk?.title ?? '',
    speaker: talk?.speaker ?? '',
    originCongregation: talk?.originCongregation ?? '',
  };
}

export function toTalkInput(id: string, values: TalkValues, timeZone: string): TalkInput {
  return {
    id,
    date: toInstant(values, timeZone),
    title: values.title.trim(),
    speaker: values.speaker.trim(),
    originCongregation: values.originCongregation.trim() || null,
  };
}
