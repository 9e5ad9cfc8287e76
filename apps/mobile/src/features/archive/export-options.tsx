import { spacing } from '@dayleaf/tokens';
import { StyleSheet, View } from 'react-native';

import { CheckIndicator } from '../../shared/components/check-indicator';
import { IconBadge } from '../../shared/components/icon-badge';
import { ListGroup } from '../../shared/components/list-group';
import { Text } from '../../shared/components/text';
import { Touchable } from '../../shared/components/touchable';
import type { ExportFileType } from './export-journal';

const OPTIONS = [
  {
    fileType: 'zip',
    icon: 'archive',
    title: 'With photos',
    subtitle: 'A ZIP of everything. Best for a new phone.',
  },
  {
    fileType: 'json',
    icon: 'document',
    title: 'Without photos',
    subtitle: 'A small JSON file of everything else.',
  },
] as const;

interface ExportOptionsProps {
  selectedType: ExportFileType;
  onSelect: (fileType: ExportFileType) => void;
}

export function ExportOptions({ selectedType, onSelect }: ExportOptionsProps) {
  return (
    <View role="radiogroup">
      <ListGroup>
        {OPTIONS.map(({ fileType, icon, title, subtitle }) => (
          <Touchable
            key={fileType}
            role="radio"
            aria-label={`${title}. ${subtitle}`}
            aria-checked={fileType === selectedType}
            onPress={() => onSelect(fileType)}
            style={styles.option}
          >
            <IconBadge icon={icon} />
            <View style={styles.texts}>
              <Text variant="bodyStrong">{title}</Text>
              <Text variant="caption" color="textSecondary">
                {subtitle}
              </Text>
            </View>
            <CheckIndicator isChecked={fileType === selectedType} />
          </Touchable>
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: 14 },
  texts: { flex: 1 },
});
