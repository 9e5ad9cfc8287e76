import { spacing, textVariants, type TextVariant } from '@dayleaf/tokens';
import type { CardPayload } from '@dayleaf/types';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsSignedIn } from '../../../infrastructure/session/session-hooks';
import { Icon } from '../../../shared/components/icon';
import { Text, useFontScale } from '../../../shared/components/text';
import { useReportImageLoading } from '../../../shared/images/image-load-tracker';
import type { CardViewProps } from '../card-definition';
import { CardIcon } from '../renderer/card-icon';
import { cardLayouts, TALL_CARD_PADDING, WIDE_TITLE_LINE_COUNT } from '../renderer/card-layouts';
import { ClampedText } from '../renderer/clamped-text';
import { splitUrl } from './link-url';

interface LinkContentProps extends Pick<CardViewProps<'link'>, 'size' | 'width' | 'height'> {
  link: CardPayload<'link'>;
}

/** `image` fills its parent, and is null when there is none to show. */
type LayoutProps = LinkContentProps & { image: ReactNode };

function LinkImage({ uri, onError }: { uri: string; onError: () => void }) {
  const [displayedUri, setDisplayedUri] = useState<string>();
  useReportImageLoading(uri !== displayedUri);
  return (
    <Image
      alt=""
      source={{ uri }}
      onDisplay={() => setDisplayedUri(uri)}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

interface LinkTextsProps {
  link: CardPayload<'link'>;
  variant: TextVariant;
  maxHeight: number;
  maxLineCount?: number;
}

function LinkTexts({ link, variant, maxHeight, maxLineCount }: LinkTextsProps) {
  const { host, path } = splitUrl(link.url);
  const subtitle = link.title ? host : path;
  const subtitleHeight = textVariants.caption.lineHeight * useFontScale();
  return (
    <View style={styles.texts}>
      <ClampedText
        variant={variant}
        maxHeight={maxHeight - subtitleHeight}
        maxLineCount={maxLineCount}
      >
        {link.title || host}
      </ClampedText>
      {subtitle !== '' && (
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {subtitle}
        </Text>
      )}
    </View>
  );
}

function SmallLink({ link }: LayoutProps) {
  return (
    <View style={cardLayouts.small}>
      <Icon name="link" />
      <Text
        variant="caption"
        color="textSecondary"
        numberOfLines={1}
        style={cardLayouts.smallLabel}
      >
        {splitUrl(link.url).host.replace(/\.[a-z]+$/, '')}
      </Text>
    </View>
  );
}

function WideLink({ link, image, width, height }: LayoutProps) {
  return (
    <View style={styles.row}>
      {image && <View style={{ width: width * 0.29 }}>{image}</View>}
      <View style={styles.wideBody}>
        {!image && <Icon name="link" size={20} />}
        <LinkTexts
          link={link}
          variant="labelStrong"
          maxHeight={height - spacing.sm}
          maxLineCount={WIDE_TITLE_LINE_COUNT}
        />
      </View>
    </View>
  );
}

function TallLinkWithoutImage({ link, size, height }: LayoutProps) {
  const iconSize = Math.round(height * 0.25);
  return (
    <View style={cardLayouts.tall}>
      <CardIcon icon="link" size={iconSize} />
      <LinkTexts
        link={link}
        variant={size === 'full' ? 'subheading' : 'prose'}
        maxHeight={height - iconSize - 2 * TALL_CARD_PADDING - spacing.xs}
      />
    </View>
  );
}

function SquareLink(props: LayoutProps) {
  const { link, image, height } = props;
  if (!image) return <TallLinkWithoutImage {...props} />;
  return (
    <>
      <View style={styles.fill}>{image}</View>
      <View style={styles.squareBody}>
        <LinkTexts link={link} variant="labelStrong" maxHeight={height * 0.38} />
      </View>
    </>
  );
}

function FullLink(props: LayoutProps) {
  const { link, image, width, height } = props;
  if (!image) return <TallLinkWithoutImage {...props} />;
  return (
    <View style={styles.row}>
      <View style={{ width: width * 0.48 }}>{image}</View>
      <View style={styles.fullBody}>
        <LinkTexts link={link} variant="subheading" maxHeight={height - 2 * TALL_CARD_PADDING} />
      </View>
    </View>
  );
}

const LAYOUTS = { small: SmallLink, wide: WideLink, square: SquareLink, full: FullLink };

/** A link at one of the card sizes. Its image is remote, so it loads only while signed in. */
export function LinkContent(props: LinkContentProps) {
  const { imageUrl } = props.link;
  const isSignedIn = useIsSignedIn();
  const [failedUrl, setFailedUrl] = useState<string>();
  const hasImage = isSignedIn && imageUrl !== null && imageUrl !== failedUrl;
  const image = hasImage ? (
    <LinkImage uri={imageUrl} onError={() => setFailedUrl(imageUrl)} />
  ) : null;
  const Layout = LAYOUTS[props.size];
  return <Layout {...props} image={image} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flex: 1, flexDirection: 'row' },
  texts: { flexShrink: 1, gap: 2 },
  wideBody: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
  },
  squareBody: { paddingHorizontal: spacing.sm, paddingVertical: 10 },
  fullBody: { flex: 1, justifyContent: 'center', paddingHorizontal: TALL_CARD_PADDING },
});
