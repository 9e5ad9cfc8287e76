import { staticColors } from '@dayleaf/tokens';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { ImageSize } from '../../../../infrastructure/photos/image-processor';

/** Dims `area` outside the centered `frame`, and divides the frame into thirds. */
export function CropFrame({ area, frame }: { area: ImageSize; frame: ImageSize }) {
  const { width, height } = frame;
  const left = (area.width - width) / 2;
  const top = (area.height - height) / 2;
  const areaPath = `M0 0H${area.width}V${area.height}H0z`;
  const framePath = `M${left} ${top}h${width}v${height}h${-width}z`;
  const gridPath = [1 / 3, 2 / 3]
    .map(
      (ratio) =>
        `M${left + width * ratio} ${top}v${height}M${left} ${top + height * ratio}h${width}`,
    )
    .join('');
  return (
    <Svg aria-hidden width={area.width} height={area.height} style={styles.overlay}>
      <Path d={areaPath + framePath} fillRule="evenodd" fill={staticColors.black} opacity={0.65} />
      <Path d={gridPath} stroke={staticColors.white} opacity={0.4} />
      <Path d={framePath} fill="none" stroke={staticColors.white} strokeWidth={2} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', pointerEvents: 'none' },
});
