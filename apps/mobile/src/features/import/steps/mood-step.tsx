import { spacing } from '@dayleaf/tokens';
import type { MoodLevel } from '@dayleaf/types';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../shared/components/button';
import { Panel } from '../../../shared/components/panel';
import { Text } from '../../../shared/components/text';
import { groupItems } from '../../../shared/collections/group-items';
import { formatCount } from '../../../shared/text/format-count';
import { StepLayout } from '../../archive/step-layout';
import { MoodScale } from '../../cards/mood/mood-scale';
import type { SkippedItem } from '../import-content';

interface MoodStepProps {
  /** One item for each entry whose mood has no level. */
  unknownMoods: readonly SkippedItem[];
  onSubmit: (moodLevels: ReadonlyMap<string, MoodLevel>) => void;
}

export function MoodStep({ unknownMoods, onSubmit }: MoodStepProps) {
  const [moodLevels, setMoodLevels] = useState<ReadonlyMap<string, MoodLevel>>(new Map());
  const groups = [...groupItems(unknownMoods, ({ detail = '' }) => detail)].sort(
    ([, first], [, second]) => second.length - first.length,
  );
  const remainingCount = groups.length - moodLevels.size;
  return (
    <StepLayout
      overline="From Daylio"
      title="Match your moods"
      message="These have names of their own. Pick the closest face for each."
      actions={
        <Button
          label={remainingCount > 0 ? `${remainingCount} left to match` : 'Continue'}
          disabled={remainingCount > 0}
          onPress={() => onSubmit(moodLevels)}
        />
      }
    >
      {groups.map(([name, entries]) => (
        <Panel key={name} role="group" aria-label={name} style={styles.panel}>
          <View style={styles.heading}>
            <Text role="heading" variant="subheading" style={styles.name}>
              {name}
            </Text>
            <Text variant="caption" color="textSecondary">
              {formatCount(entries.length, 'entry', 'entries')}
            </Text>
          </View>
          <MoodScale
            selectedLevel={moodLevels.get(name)}
            onSelect={(level) => setMoodLevels((levels) => new Map(levels).set(name, level))}
          />
        </Panel>
      ))}
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xxs, padding: spacing.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: 6 },
  name: { flex: 1 },
});
