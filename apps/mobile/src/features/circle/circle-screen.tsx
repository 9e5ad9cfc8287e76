import { sizes, spacing } from '@dayleaf/tokens';
import { router, useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { useIsSignedIn } from '../../infrastructure/session/session-hooks';
import { LargeHeader } from '../../shared/components/large-header';
import { Screen } from '../../shared/components/screen';
import { ScreenScrollView } from '../../shared/components/screen-scroll-view';
import { SegmentedControl } from '../../shared/components/segmented-control';
import { SignInPrompt } from '../account/sign-in-prompt';
import { CircleHeader } from './circle-header';
import { CIRCLE_SEGMENTS } from './circle-segments';

function SignedInCircle() {
  const { segment } = useLocalSearchParams();
  const { value, Content } =
    CIRCLE_SEGMENTS.find((option) => option.value === segment) ?? CIRCLE_SEGMENTS[0];
  return (
    <>
      <CircleHeader />
      <View style={styles.segments}>
        <SegmentedControl
          label="Circle sections"
          options={CIRCLE_SEGMENTS}
          value={value}
          onChange={(selectedValue) => router.setParams({ segment: selectedValue })}
        />
      </View>
      <Content />
    </>
  );
}

function SignedOutCircle() {
  return (
    <>
      <LargeHeader overline="Private by default" title="Circle" />
      <ScreenScrollView>
        <SignInPrompt message="Share a day with a few friends, or keep a box together." />
      </ScreenScrollView>
    </>
  );
}

export default function CircleScreen() {
  return <Screen>{useIsSignedIn() ? <SignedInCircle /> : <SignedOutCircle />}</Screen>;
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.sm },
});
