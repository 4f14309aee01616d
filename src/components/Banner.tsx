import type { ReactElement, ReactNode } from 'react';
import { getToneColorName, type Tone } from '../theme';
import { Button, type Action } from './Button';
import type { IconName } from './Icon';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';

interface BannerProps {
  icon: IconName;
  title: string;
  /** Text, which may hold nested `AppText`. */
  message?: ReactNode;
  tone?: Tone;
  action?: Action;
  actionVariant?: 'flat' | 'outline';
}

/** A card that asks for attention and offers one action. */
export function Banner({
  icon,
  title,
  message,
  tone = 'warning',
  action,
  actionVariant = 'flat',
}: BannerProps): ReactElement {
  return (
    <ListGroup>
      <ListRow
        icon={icon}
        iconColor={getToneColorName(tone)}
        title={title}
        subtitle={message}
        trailing={action && <Button {...action} variant={actionVariant} isCompact />}
      />
    </ListGroup>
  );
}
