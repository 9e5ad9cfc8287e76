import { spacing } from '@dayleaf/tokens';
import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAccount } from '../../infrastructure/session/session-hooks';
import { Banner } from '../../shared/components/banner';
import { Button } from '../../shared/components/button';
import { Logo } from '../../shared/components/logo';
import { NavigationHeader } from '../../shared/components/navigation-header';
import { Screen } from '../../shared/components/screen';
import { ScreenScrollView } from '../../shared/components/screen-scroll-view';
import { Text, useFontScale } from '../../shared/components/text';
import { formatDate } from '../../shared/dates/date-format';
import { toLocalDate } from '../../shared/dates/local-date';
import { useDeviceLocale } from '../../shared/locale/device-locale';
import { useSubscription } from './billing-queries';
import { ManageButton } from './manage-button';
import { PlanComparison } from './plan-comparison';
import { describePlan, type PlanSummary } from './plan-summary';
import { SubscribeSection } from './subscribe-section';
import { useCheckout } from './use-checkout';
import { useIsPro } from './use-plan-limits';

/** Below this window height, the large logo and title would push the price off the screen. */
const MIN_HEIGHT_FOR_LARGE_HEADING = 780;
const MAX_TITLE_WIDTH = 270;

const LEGAL_LINKS = [
  { label: 'Terms', href: '/settings/terms' },
  { label: 'Privacy', href: '/settings/privacy' },
] as const;

function useFormattedEndDate(): string | null {
  const proUntil = useAccount()?.proUntil;
  const isPro = useIsPro();
  const locale = useDeviceLocale();
  if (!isPro || !proUntil) return null;
  return formatDate(toLocalDate(new Date(proUntil), locale.timeZone), 'dayMonthYear', locale);
}

function PlanHeading({ title, message, extraHeight }: PlanSummary & { extraHeight: number }) {
  const isTall = extraHeight >= 0;
  const maxWidth = MAX_TITLE_WIDTH * useFontScale();
  return (
    <View style={styles.heading}>
      {isTall && (
        <View style={[styles.logo, { marginTop: extraHeight / 3 }]}>
          <Logo size={60} />
        </View>
      )}
      <Text variant="overline" color="accent">
        Dayleaf Pro
      </Text>
      <Text
        role="heading"
        variant={isTall ? 'screenTitle' : 'heading'}
        align="center"
        style={{ maxWidth }}
      >
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      )}
    </View>
  );
}

export default function ProScreen() {
  const { data: subscription } = useSubscription();
  const summary = describePlan({ endDate: useFormattedEndDate(), status: subscription?.status });
  const checkout = useCheckout();
  const canRestore = summary.action !== 'manage';
  const extraHeight = useWindowDimensions().height - MIN_HEIGHT_FOR_LARGE_HEADING;

  return (
    <Screen>
      <NavigationHeader
        exitButton="close"
        title={extraHeight < 0 ? <Logo size={34} /> : undefined}
      />
      <ScreenScrollView>
        <PlanHeading {...summary} extraHeight={extraHeight} />
        <PlanComparison />
        <View style={styles.footer}>
          {canRestore && checkout.notice && <Banner {...checkout.notice} />}
          {summary.action === 'subscribe' ? (
            <SubscribeSection checkout={checkout} />
          ) : (
            <ManageButton
              store={subscription?.store}
              isPastDue={summary.action === 'updatePayment'}
            />
          )}
          <View style={styles.links}>
            {canRestore && (
              <Button
                isCompact
                label="Restore"
                variant="plain"
                isBusy={checkout.runningAction === 'restore'}
                onPress={() => checkout.startAction('restore')}
              />
            )}
            {LEGAL_LINKS.map(({ label, href }) => (
              <Button
                key={href}
                isCompact
                label={label}
                variant="plain"
                onPress={() => router.push(href)}
              />
            ))}
          </View>
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.xxs },
  message: { maxWidth: 320 },
  logo: { paddingVertical: spacing.sm },
  footer: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.sm },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginTop: -spacing.xs,
  },
});
