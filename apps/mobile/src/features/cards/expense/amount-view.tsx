import { spacing, textVariants, type TextVariant } from '@dayleaf/tokens';
import { StyleSheet, View } from 'react-native';

import { FittedText } from '../../../shared/components/fitted-text';
import { Icon } from '../../../shared/components/icon';
import type { IconName } from '../../../shared/components/icon-symbols';
import { Text, useFontScale } from '../../../shared/components/text';
import { useDeviceLocale } from '../../../shared/locale/device-locale';
import type { CardViewProps } from '../card-definition';
import { CardIcon } from '../renderer/card-icon';
import { cardLayouts, TALL_CARD_PADDING, WIDE_ICON_RATIO } from '../renderer/card-layouts';
import { ClampedText } from '../renderer/clamped-text';
import { describeMoney, type Money } from './amount-input';

/** A wide card omits its icon rather than give each character of the amount fewer points. */
const MIN_CHARACTER_WIDTH = 9;
/** The other sizes put the currency on its own line below this many points per character. */
const MIN_SINGLE_LINE_CHARACTER_WIDTH = 8.2;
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

interface AmountLinesProps {
  amountText: string;
  currency: string;
  variant: TextVariant;
  maxWidth: number;
  maxHeight?: number;
}

function AmountLines({ amountText, currency, ...textProps }: AmountLinesProps) {
  if (textProps.maxWidth / amountText.length >= MIN_SINGLE_LINE_CHARACTER_WIDTH) {
    return <FittedText {...textProps}>{amountText}</FittedText>;
  }
  const numberText = amountText.replace(/^\P{Nd}+|\P{Nd}+$/gu, '');
  return (
    <>
      <FittedText
        variant="overline"
        maxWidth={textProps.maxWidth}
        maxHeight={textVariants.overline.lineHeight}
      >
        {currency}
      </FittedText>
      <FittedText {...textProps}>{numberText}</FittedText>
    </>
  );
}

function SmallAmount({ amountText, money, icon, width }: LayoutProps) {
  return (
    <View style={cardLayouts.small}>
      <Icon name={icon} size={20} />
      <View style={styles.smallLines}>
        <AmountLines
          amountText={amountText}
          currency={money.currency}
          variant="subheading"
          maxWidth={width - spacing.xs}
        />
      </View>
    </View>
  );
}

function WideAmount({ amountText, icon, label, note, isPrivate, width, height }: LayoutProps) {
  const iconSize = Math.round(height * WIDE_ICON_RATIO);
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

function TallAmount(props: LayoutProps) {
  const { amountText, money, icon, label, note, isPrivate, width, height } = props;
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
        <AmountLines
          amountText={amountText}
          currency={money.currency}
          variant="figure"
          maxWidth={width - 2 * TALL_CARD_PADDING}
          maxHeight={height * 0.3}
        />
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
  smallLines: { alignItems: 'center' },
  column: { flex: 1 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  label: { flexShrink: 1 },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
