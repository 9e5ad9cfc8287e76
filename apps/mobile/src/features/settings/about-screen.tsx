import { spacing } from '@dayleaf/tokens';
import Constants from 'expo-constants';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '../../shared/components/icon-badge';
import { ListGroup } from '../../shared/components/list-group';
import { ListRow } from '../../shared/components/list-row';
import { Logo } from '../../shared/components/logo';
import { NavigationHeader } from '../../shared/components/navigation-header';
import { Screen } from '../../shared/components/screen';
import { ScreenScrollView } from '../../shared/components/screen-scroll-view';
import { Text } from '../../shared/components/text';

export default function AboutScreen() {
  return (
    <Screen>
      <NavigationHeader title="About" />
      <ScreenScrollView>
        <View style={styles.header}>
          <Logo size={72} />
          <Text role="heading" variant="screenTitle" style={styles.name}>
            Dayleaf
          </Text>
          <Text variant="prose" color="textSecondary" align="center">
            Your days, one small card at a time.
          </Text>
          <Text variant="overline" color="accent">
            Version {Constants.expoConfig?.version}
          </Text>
        </View>
        <ListGroup>
          <ListRow
            leading={<IconBadge icon="offline" />}
            title="Works anywhere"
            subtitle="No connection or account needed."
          />
          <ListRow
            leading={<IconBadge icon="people" />}
            title="A small circle"
            subtitle="No ads, followers or rankings."
          />
          <ListRow
            leading={<IconBadge icon="archive" />}
            title="Yours to keep"
            subtitle="Export everything, free, at any time."
          />
        </ListGroup>
        <ListGroup title="With thanks">
          <ListRow
            title="Newsreader, Inter and DM Mono"
            subtitle="Typefaces, SIL Open Font License"
          />
          <ListRow title="Material Symbols" subtitle="Icons, Apache License 2.0" />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
  name: { paddingTop: spacing.xs },
});
