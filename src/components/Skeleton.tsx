import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, RADIUS, SPACING } from '../theme';
import { Card } from './Card';
import { ListGroup } from './ListGroup';

interface SkeletonProps {
  rowCount?: number;
  /** Adds the outline of a summary card above the rows. */
  hasSummary?: boolean;
}

/** The outline of a list, shown while server data loads. */
export function Skeleton({ rowCount = 5, hasSummary = false }: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      aria-busy
      style={styles.container}
    >
      {hasSummary && (
        <Card>
          <View style={[styles.block, styles.subtitle]} />
          <View style={[styles.block, styles.summary]} />
          <View style={[styles.block, styles.title]} />
        </Card>
      )}
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={[styles.block, styles.avatar]} />
            <View style={styles.text}>
              <View style={[styles.block, styles.title]} />
              <View style={[styles.block, styles.subtitle]} />
            </View>
          </View>
        ))}
      </ListGroup>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: SPACING.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 11,
  },
  text: { flex: 1, gap: SPACING.sm },
  block: { borderRadius: RADIUS.card, backgroundColor: colors.surfaceRaised },
  summary: { height: 96 },
  avatar: { width: 42, height: 42 },
  title: { width: '60%', height: 14 },
  subtitle: { width: '40%', height: 12 },
}));
