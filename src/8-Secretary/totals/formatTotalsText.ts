import type { Schemas } from '../../api/schemas';
import { REPORTING_ROLES } from '../../domain/roles';
import { i18n } from '../../i18n';
import { capitalizeText, getFormatters, joinDetails } from '../../i18n/formatters';
import { isFigureTotalled, ROLE_FIGURES, type Figure } from './figures';

/** "Hours: 461" */
export function describeFigure(figure: Figure, value: number): string {
  return i18n.t('form.labelWithValue', {
    label: i18n.t(`secretary:figures.${figure}`),
    value: getFormatters().formatNumber(value),
  });
}

export function formatTotalsText(
  { month, totals, carriedReports }: Schemas['AdminReportsResponse'],
  congregationName: string,
  groupName?: string,
): string {
  const monthName = capitalizeText(getFormatters().formatMonth(month, 'monthYear'));
  const roleParagraphs = REPORTING_ROLES.map(role => {
    const figures = ROLE_FIGURES.filter(figure => isFigureTotalled(figure, role));
    const lines = figures.map(figure => describeFigure(figure, totals[role][figure]));
    return [i18n.t(`secretary:roles.${role}`), ...lines].join('\n');
  });
  const paragraphs = [
    joinDetails([congregationName, groupName, monthName]),
    ...roleParagraphs,
    describeFigure('activeMemberCount', totals.activeMemberCount),
  ];
  if (carriedReports.length > 0) {
    paragraphs.push(i18n.t('secretary:totals.carried', { count: carriedReports.length }));
  }
  return paragraphs.join('\n\n');
}
