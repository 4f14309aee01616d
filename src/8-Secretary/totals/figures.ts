import type { Schemas } from '../../api/schemas';
import type { ReportingRole } from '../../domain/records';
import { REPORTING_ROLES } from '../../domain/roles';

export type RoleFigure = keyof Schemas['RoleTotals'];
export type Figure = RoleFigure | 'activeMemberCount';

export const ROLE_FIGURES: RoleFigure[] = ['participantCount', 'hours', 'returnVisits', 'studies'];

export function isFigureTotalled(figure: RoleFigure, role: ReportingRole): boolean {
  return figure !== 'hours' || role !== 'publisher';
}

export function sumFigure(totals: Schemas['Totals'], figure: Figure): number {
  return figure === 'activeMemberCount'
    ? totals.activeMemberCount
    : REPORTING_ROLES.reduce((sum, role) => sum + totals[role][figure], 0);
}
