import type { Schemas } from '../api/schemas';
import { i18n } from '../i18n';
import { getFormatters, joinDetails } from '../i18n/formatters';

/** "31 h · 12 visits · 1 study", with any comments on a second line. */
export function describeReport(report: Schemas['ReceivedReport']): string {
  const { formatHours } = getFormatters();
  const { participated, hours, creditHours, returnVisits, studies, comments } = report;
  const figures = joinDetails([
    !participated && i18n.t('secretary:summary.notParticipated'),
    participated && (hours > 0 ? formatHours(hours) : i18n.t('secretary:summary.participated')),
    creditHours > 0 && i18n.t('secretary:summary.creditHours', { hours: formatHours(creditHours) }),
    returnVisits > 0 && i18n.t('figures.visitCount', { count: returnVisits }),
    studies > 0 && i18n.t('figures.studyCount', { count: studies }),
  ]);
  return comments ? `${figures}\n${i18n.t('secretary:summary.comments', { comments })}` : figures;
}
