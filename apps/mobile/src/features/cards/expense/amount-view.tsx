import { spacing } from '@dayleaf/tokens';
import { StyleSheet, View } from 'react-native';

import { FittedText } from '../../../shared/components/fitted-text';
import { Icon } from '../../../shared/components/icon';
import type { IconName } from '../../../shared/components/icon-symbols';
import { Text, useFontScale } from '../../../shared/components/text';
import { useDeviceLocale } from '../../../shared/locale/device-locale';
import type { CardViewProps } from '../card-definition';
import { CardIcon } from '../renderer/card-icon';
import { cardLayouts, TALL_CARD_PADDING } from '../renderer/card-layouts';
import { ClampedText } from '../renderer/clamped-text';
import { describeMoney, type Money } from './amount-input';

/** A wide card omits its icon rather than give each character of the amount fewer points. */
const MIN_CHARACTER_WIDTH = 9;
const MIN_WIDTH_FOR_PRIVACY_LABEL = 165;

interface AmountViewProps extends Pick<CardViewProps<'expense'>, 'size' | 'width' | 'height'> {
  money: Money;
  icon: IconName;
  label: string;
  note?: string;
  /** Shows that nobody else can see the amount. */
  isPrivate?: boolean;
}

type LayoutProps = AmountViewProps & { amountText: string };

function SmallAmount({ amountText, icon, width }: LayoutProps) {
  return (
    <View style={cardLayouts.small}>
      <Icon name={icon} size={20} />
      <FittedText variant="subheading" maxWidth={width - spacing.xs}>
        {amountText}
      </FittedText>
    </View>
  );
}

function WideAmount({ amountText, icon, label, note, isPrivate, width, height }: LayoutProps) {
  const iconSize = Math.round(height * 0.54);
  const contentWidth = width - 2 * spacing.sm;
  const columnWidth = contentWidth - iconSize - spacing.xs;
  const hasIcon = columnWidth / amountText.length >= MIN_CHARACTER_WIDTH;
  return (
    <View style={cardLayouts.wide}>
      {hasIcon && <CardIcon icon={icon} size={iconSize} />}
      <View style={styles.column}>
        <FittedText
          variant="title"
          maxWidth={hasIcon ? columnWidth : contentWidth}
          maxHeight={height * 0.4}
        >
          {amountText}
        </FittedText>
        <View style={styles.labelRow}>
          <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.label}>
            {note || label}
          </Text>
          {isPrivate && <Icon name="lock" size={12} color="textSecondary" />}
        </View>
      </View>
    </View>
  );
}

function TallAmount({ amountText, icon, label, note, isPrivate, width, height }: LayoutProps) {
  const hasPrivacyLabel = width / useFontScale() >= MIN_WIDTH_FOR_PRIVACY_LABEL;
  return (
    <View style={cardLayouts.tall}>
      <View style={styles.header}>
        <CardIcon icon={icon} size={Math.round(height * 0.25)} />
        {isPrivate && (
          <View style={styles.labelRow}>
            <Icon name="lock" size={14} color="textSecondary" />
            {hasPrivacyLabel && (
              <Text variant="overline" color="textSecondary">
                Only you
              </Text>
            )}
          </View>
        )}
      </View>
      <View>
        <FittedText
          variant="figure"
          maxWidth={width - 2 * TALL_CARD_PADDING}
          maxHeight={height * 0.3}
        >
          {amountText}
        </FittedText>
        <ClampedText variant="caption" color="textSecondary" maxHeight={height * 0.24}>
          {note ? `${label} · ${note}` : label}
        </ClampedText>
      </View>
    </View>
  );
}

const LAYOUTS = { small: SmallAmount, wide: WideAmount, square: TallAmount, full: TallAmount };

/** The content of any card that shows an amount of money. */
export function AmountView(props: AmountViewProps) {
  const locale = useDeviceLocale();
  const Layout = LAYOUTS[props.size];
  return <Layout {...props} amountText={describeMoney(props.money, locale)} />;
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  label: { flexShrink: 1 },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
