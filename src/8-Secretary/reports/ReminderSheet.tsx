import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/schemas';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { SheetRows } from '../../components/SheetRows';
import { Skeleton } from '../../components/Skeleton';
import { useFormatters } from '../../i18n/formatters';

const UNREACHABLE_REASONS: Schemas['UnreachableReason'][] = ['mail_failed', 'no_email'];

interface ReminderSheetProps {
  /** Undefined while the reminders are being sent. */
  result?: Schemas['ReminderResponse'];
  onClose(): void;
}

export function ReminderSheet({ result, onClose }: ReminderSheetProps): ReactElement {
  const { t } = useTranslation(['secretary', 'common']);
  if (!result) {
    return (
      <BottomSheet
        isVisible
        icon="notifications-outline"
        title={t('remind.sending')}
        onClose={onClose}
      >
        <SheetRows>
          <Skeleton rowCount={2} />
        </SheetRows>
      </BottomSheet>
    );
  }

  const count = result.remindedMembers.length;
  return (
    <BottomSheet
      isVisible
      icon="notifications-outline"
      title={count > 0 ? t('remind.title', { count }) : t('remind.titleNone')}
      hasCloseButton={false}
      onClose={onClose}
      footer={<Button label={t('common:actions.done')} onPress={onClose} />}
    >
      <AppText color="textMuted">{t('remind.message')}</AppText>
      <SheetRows>
        {UNREACHABLE_REASONS.map(reason => (
          <OutcomeRow
            key={reason}
            icon="alert-circle-outline"
            iconColor="warning"
            title={t(`remind.unreachable.${reason}`)}
            members={result.unreachableMembers.filter(member => member.reason === reason)}
          />
        ))}
        <OutcomeRow
          icon="checkmark-circle-outline"
          iconColor="success"
          title={t('remind.reminded')}
          members={result.remindedMembers}
        />
        <OutcomeRow
          icon="time-outline"
          title={t('remind.alreadyReminded')}
          members={result.alreadyRemindedMembers}
        />
      </SheetRows>
    </BottomSheet>
  );
}

function OutcomeRow({
  members,
  ...rowProps
}: ListRowProps & { members: Schemas['RemindedMember'][] }): ReactElement | null {
  const { formatList } = useFormatters();
  const names = members.map(member => member.displayName);
  return names.length > 0 ? <ListRow {...rowProps} subtitle={formatList(names)} /> : null;
}
