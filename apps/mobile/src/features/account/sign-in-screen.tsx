import { spacing } from '@dayleaf/tokens';
import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { describeApiError } from '../../infrastructure/api/api-error';
import { Banner } from '../../shared/components/banner';
import { Button } from '../../shared/components/button';
import { Icon } from '../../shared/components/icon';
import { Logo } from '../../shared/components/logo';
import { NavigationHeader } from '../../shared/components/navigation-header';
import { Screen } from '../../shared/components/screen';
import { ScreenScrollView } from '../../shared/components/screen-scroll-view';
import { Text } from '../../shared/components/text';
import { navigateBack } from '../../shared/navigation/navigate-back';
import { GoogleButton } from './google-button';
import { JournalCollage } from './journal-collage';
import { useSignIn } from './use-sign-in';

const BENEFITS = [
  { icon: 'cloudDone', text: 'Backed up on all your phones' },
  { icon: 'people', text: 'A circle of up to 15 friends' },
  { icon: 'lock', text: 'Private until you choose to share' },
] as const;

const ERROR_MESSAGES = { invalid_id_token: 'Google couldn’t confirm your account. Try again.' };

/** Below this window height, the collage would push the sign-in button off the screen. */
const MIN_HEIGHT_FOR_COLLAGE = 720;

export default function SignInScreen() {
  const { mutate: signIn, isPending, error } = useSignIn();
  const isTall = useWindowDimensions().height >= MIN_HEIGHT_FOR_COLLAGE;

  function handleSignIn(): void {
    signIn(undefined, { onSuccess: (isSignedIn) => isSignedIn && navigateBack() });
  }

  return (
    <Screen>
      <NavigationHeader exitButton="close" />
      <ScreenScrollView>
        <View style={styles.introduction}>
          {isTall ? <JournalCollage /> : <Logo size={48} />}
          <Text
            role="heading"
            variant={isTall ? 'screenTitle' : 'title'}
            align="center"
            maxFontSizeMultiplier={1.4}
          >
            {'Keep your days safe.\nShare a few.'}
          </Text>
          <View style={styles.benefits}>
            {BENEFITS.map(({ icon, text }) => (
              <View key={icon} style={styles.benefit}>
                <Icon name={icon} color="accent" />
                <Text style={styles.benefitText}>{text}</Text>
              </View>
            ))}
          </View>
        </View>
        {error && (
          <Banner
            severity="danger"
            icon="alert"
            message={describeApiError(error, ERROR_MESSAGES)}
          />
        )}
        <View>
          <GoogleButton isBusy={isPending} onPress={handleSignIn} />
          <Button label="Not now" variant="plain" onPress={navigateBack} />
          <Text variant="caption" color="textSecondary" align="center">
            By signing in, you accept our terms.
          </Text>
          <View style={styles.links}>
            <Button
              isCompact
              label="Terms"
              variant="plain"
              onPress={() => router.push('/settings/terms')}
            />
            <Button
              isCompact
              label="Privacy"
              variant="plain"
              onPress={() => router.push('/settings/privacy')}
            />
          </View>
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
  benefits: { maxWidth: '100%', gap: spacing.sm },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  benefitText: { flexShrink: 1 },
  links: { flexDirection: 'row', justifyContent: 'center' },
});
