import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReportStatus } from '../../domain/records';
import { Badge, type BadgeProps } from '../Badge';

const BADGE_PROPS: Record<ReportStatus, Omit<BadgeProps, 'label'>> = {
  draft: { tone: 'neutral' },
  submitted: { tone: 'accent', icon: 'paper-plane-outline' },
  received: { tone: 'success', icon: 'checkmark' },
  late: { tone: 'danger' },
};

export function ReportStatusBadge({ status }: { status: ReportStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`reportStatus.${status}`)} {...BADGE_PROPS[status]} />;
}
