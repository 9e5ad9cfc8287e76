import { spacing, type ColorName } from '@dayleaf/tokens';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '../../shared/components/list-group';
import { MaxFontScaleContext, Text } from '../../shared/components/text';
import { useDeviceLocale } from '../../shared/locale/device-locale';
import { formatCount } from '../../shared/text/format-count';
import type { RoutineMood } from './journey-repository';
import { formatMeanLevel } from './journey-statistics';

export function RoutineMoodList({ routineMoods }: { routineMoods: RoutineMood[] }) {
  return (
    <View style={styles.section}>
      <ListGroup title="Routines and mood">
        {routineMoods.map((routine) => (
          <View key={routine.routineId} accessible style={styles.row}>
            <View style={styles.titles}>
              <Text variant="bodyStrong" numberOfLines={2}>
                {routine.text}
              </Text>
              <Text variant="caption" color="textSecondary">
                Done on {formatCount(routine.doneDayCount, 'day')}
              </Text>
            </View>
            <MeanLevel label="done" meanLevel={routine.doneMeanLevel} color="accent" />
            <MeanLevel label="skipped" meanLevel={routine.skippedMeanLevel} color="textPrimary" />
          </View>
        ))}
      </ListGroup>
      <Text variant="caption" color="textSecondary" style={styles.footnote}>
        Your average mood, out of 5, on days when you did or skipped a routine.
      </Text>
    </View>
  );
}

function MeanLevel({
  label,
  meanLevel,
  color,
}: {
  label: string;
  meanLevel: number;
  color: ColorName;
}) {
  const { languageTag } = useDeviceLocale();
  return (
    <MaxFontScaleContext value={1.3}>
      <View style={styles.meanLevel}>
        <Text variant="heading" color={color}>
          {formatMeanLevel(meanLevel, languageTag)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs, marginTop: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: 14 },
  titles: { flex: 1 },
  meanLevel: { minWidth: 50, alignItems: 'center' },
  footnote: { paddingHorizontal: spacing.xxs },
});
