import { spacing } from '@dayleaf/tokens';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '../../shared/components/list-group';
import { MaxFontScaleContext, Text } from '../../shared/components/text';
import { PLAN_LIMITS, type PlanLimits } from './plan-limits';

const ROWS: { label: string; formatLimit: (limits: PlanLimits) => string }[] = [
  { label: 'Photos per card', formatLimit: ({ maxPhotosPerCard }) => String(maxPhotosPerCard) },
  { label: 'Shared boxes', formatLimit: ({ maxBoxCount }) => String(maxBoxCount) },
  {
    label: 'Backgrounds',
    formatLimit: ({ backgroundCount }) =>
      Number.isFinite(backgroundCount) ? String(backgroundCount) : 'All',
  },
  {
    label: 'Photo backup',
    formatLimit: ({ hasFullResolutionBackup }) =>
      hasFullResolutionBackup ? 'Full size' : 'Standard',
  },
];

export function PlanComparison() {
  return (
    <MaxFontScaleContext value={1.3}>
      <ListGroup>
        <View aria-hidden style={[styles.row, styles.headerRow]}>
          <View style={styles.label} />
          <Text variant="overline" color="textSecondary" align="center" style={styles.value}>
            Free
          </Text>
          <Text variant="overline" color="accent" align="center" style={styles.value}>
            Pro
          </Text>
        </View>
        {ROWS.map(({ label, formatLimit }) => {
          const freeValue = formatLimit(PLAN_LIMITS.free);
          const proValue = formatLimit(PLAN_LIMITS.pro);
          return (
            <View
              key={label}
              accessible
              role="group"
              aria-label={`${label}: ${freeValue} for free, ${proValue} with Pro`}
              style={styles.row}
            >
              <Text style={styles.label}>{label}</Text>
              <Text variant="label" color="textSecondary" align="center" style={styles.value}>
                {freeValue}
              </Text>
              <Text variant="bodyStrong" color="accent" align="center" style={styles.value}>
                {proValue}
              </Text>
            </View>
          );
        })}
      </ListGroup>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingRight: spacing.xxs,
    paddingVertical: spacing.xxs,
  },
  headerRow: { minHeight: 38 },
  label: { flex: 7 },
  value: { flex: 4 },
});
