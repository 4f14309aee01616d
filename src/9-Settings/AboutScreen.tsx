import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { version } from '../../package.json';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { ScreenScroll } from '../components/ScreenScroll';
import { SectionHeader } from '../components/SectionHeader';
import { StackScreen } from '../components/StackScreen';
import { Wordmark } from '../components/Wordmark';

const PRIVACY_TOPICS = [
  { key: 'phone', icon: 'phone-portrait-outline' },
  { key: 'secretary', icon: 'file-tray-full-outline' },
  { key: 'server', icon: 'cloud-outline' },
  { key: 'others', icon: 'eye-off-outline' },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <StackScreen title={t('about.title')}>
      <ScreenScroll>
        <Wordmark />
        <AppText variant="secondary" color="textMuted" isCentered>
          {t('about.version', { version })}
        </AppText>
        <Card>
          <AppText>{t('about.independence')}</AppText>
        </Card>
        <SectionHeader title={t('about.privacy')} />
        <ListGroup>
          {PRIVACY_TOPICS.map(({ key, icon }) => (
            <ListRow
              key={key}
              icon={icon}
              title={t(`about.${key}.title`)}
              subtitle={t(`about.${key}.body`)}
            />
          ))}
        </ListGroup>
      </ScreenScroll>
    </StackScreen>
  );
}
