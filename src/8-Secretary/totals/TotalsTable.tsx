import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { Schemas } from '../../api/schemas';
import { AppText } from '../../components/AppText';
import { estimateMinTextWidth } from '../../components/textMetrics';
import { REPORTING_ROLES } from '../../domain/roles';
import { joinDetails, useFormatters } from '../../i18n/formatters';
import { createThemedStyles, SPACING } from '../../theme';
import { isFigureTotalled, sumFigure, type RoleFigure } from './figures';
import { describeFigure } from './formatTotalsText';

const MIN_FIGURE_WIDTH = 52;
// The screen's margins and the card's padding.
const HORIZONTAL_INSET = 4 * SPACING.lg;

interface TotalsTableProps {
  totals: Schemas['Totals'];
  figures: RoleFigure[];
  hasTotalRow?: boolean;
}

interface TotalsRowProps {
  label: string;
  /** A null value is a figure that is not totalled. */
  cells: { figure: RoleFigure; value: number | null; width: number }[];
  labelWidth: number;
  isStacked: boolean;
  isTotal?: boolean;
}

/** A row for each reporting role. Where the columns don't fit, each row lists its figures instead. */
export function TotalsTable({ totals, figures, hasTotalRow }: TotalsTableProps): ReactElement {
  const { t } = useTranslation('secretary');
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const columns = figures.map((figure, index) => {
    // The label column has no header, so the first and longest header also spans it.
    const headerWidth = index === 0 ? 0 : estimateMinTextWidth(t(`figures.${figure}`), 'label');
    return { figure, width: Math.max(MIN_FIGURE_WIDTH, headerWidth + SPACING.sm) };
  });
  const labelWidth = Math.max(
    ...REPORTING_ROLES.map(role => estimateMinTextWidth(t(`roles.${role}`), 'secondary')),
  );
  const tableWidth = columns.reduce((sum, column) => sum + column.width, labelWidth);
  const isStacked = tableWidth * fontScale > width - HORIZONTAL_INSET;
  return (
    <View style={styles.table}>
      {!isStacked && (
        <View aria-hidden style={styles.row}>
          {columns.map((column, index) => (
            <AppText
              key={column.figure}
              variant="label"
              color="textMuted"
              style={[
                styles.figure,
                { flex: index === 0 ? labelWidth + column.width : column.width },
              ]}
            >
              {t(`figures.${column.figure}`)}
            </AppText>
          ))}
        </View>
      )}
      {REPORTING_ROLES.map(role => (
        <TotalsRow
          key={role}
          label={t(`roles.${role}`)}
          cells={columns.map(column => ({
            ...column,
            value: isFigureTotalled(column.figure, role) ? totals[role][column.figure] : null,
          }))}
          labelWidth={labelWidth}
          isStacked={isStacked}
        />
      ))}
      {hasTotalRow && (
        <TotalsRow
          label={t('totals.total')}
          cells={columns.map(column => ({ ...column, value: sumFigure(totals, column.figure) }))}
          labelWidth={labelWidth}
          isStacked={isStacked}
          isTotal
        />
      )}
    </View>
  );
}

function TotalsRow({ label, cells, labelWidth, isStacked, isTotal }: TotalsRowProps): ReactElement {
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const details = cells.flatMap(({ figure, value }) =>
    value === null ? [] : describeFigure(figure, value),
  );
  const variant = isTotal ? 'secondaryStrong' : 'secondary';
  return (
    <View
      accessible
      role="group"
      aria-label={joinDetails([label, ...details])}
      style={[!isStacked && styles.row, isTotal && styles.total]}
    >
      {isStacked ? (
        <>
          <AppText variant="bodyStrong">{label}</AppText>
          <View style={styles.details}>
            {details.map(detail => (
              <AppText key={detail} variant="secondary" color="textMuted" style={styles.detail}>
                {detail}
              </AppText>
            ))}
          </View>
        </>
      ) : (
        <>
          <AppText variant={variant} style={{ flex: labelWidth }}>
            {label}
          </AppText>
          {cells.map(({ figure, value, width }) => (
            <AppText key={figure} variant={variant} style={[styles.figure, { flex: width }]}>
              {value === null ? '–' : formatNumber(value)}
            </AppText>
          ))}
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  table: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  total: { paddingTop: SPACING.sm, borderTopWidth: 1, borderTopColor: colors.border },
  details: { flexDirection: 'row', flexWrap: 'wrap' },
  detail: { minWidth: '50%', paddingRight: SPACING.xl },
  figure: { textAlign: 'right' },
}));
