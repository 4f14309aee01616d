import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../components/AppText';
import { SplitRow } from '../components/SplitRow';
import { MINUTES_PER_HOUR } from '../domain/duration';
import { useFormatters } from '../i18n/formatters';
import { SPACING, textStyles } from '../theme';

// In a narrower window the badge fits only beside a smaller figure.
const MIN_WIDTH_FOR_HERO_SIZE = 375;

interface HoursFigureProps {
  minutes: number;
  badge?: ReactNode;
}

export function HoursFigure({ minutes, badge }: HoursFigureProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { width } = useWindowDimensions();
  return (
    <SplitRow>
      <AppText
        variant="hero"
        style={[styles.figure, width < MIN_WIDTH_FOR_HERO_SIZE && styles.compact]}
      >
        {formatNumber(minutes / MINUTES_PER_HOUR)}{' '}
        <AppText variant="statistic" color="textMuted" style={styles.unit}>
          {t('units.hourSymbol')}
        </AppText>
      </AppText>
      {badge}
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  figure: { marginTop: -SPACING.sm },
  compact: { fontSize: 42, marginBottom: -SPACING.sm },
  // Android applies a nested text's line height to the whole line, which would clip the figure.
  unit: { lineHeight: textStyles.hero.lineHeight },
});
