import { leafCorners, spacing } from '@dayleaf/tokens';
import { View } from 'react-native';

import { NavigationHeader } from '../../../shared/components/navigation-header';
import { Screen } from '../../../shared/components/screen';
import { ScreenScrollView } from '../../../shared/components/screen-scroll-view';
import { Text } from '../../../shared/components/text';
import { createStyleHook } from '../../../shared/theme/theme';

export interface LegalSection {
  heading: string;
  paragraphs: readonly string[];
}

interface LegalDocumentProps {
  title: string;
  summary: string;
  sections: readonly LegalSection[];
}

export function LegalDocument({ title, summary, sections }: LegalDocumentProps) {
  const styles = useStyles();
  return (
    <Screen>
      <NavigationHeader title={title} exitButton="close" />
      <ScreenScrollView>
        <View style={styles.summary}>
          <Text variant="overline" color="accent">
            In short
          </Text>
          <Text variant="proseLarge">{summary}</Text>
        </View>
        {sections.map(({ heading, paragraphs }) => (
          <View key={heading} style={styles.section}>
            <Text role="heading" variant="subheading">
              {heading}
            </Text>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph} color="textSecondary">
                {paragraph}
              </Text>
            ))}
          </View>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  summary: {
    ...leafCorners,
    gap: spacing.xs,
    padding: spacing.lg,
    backgroundColor: colors.accentSubtle,
  },
  section: { gap: spacing.xs, paddingTop: spacing.xs, paddingHorizontal: spacing.xxs },
}));
