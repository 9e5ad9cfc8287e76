import { staticColors } from '@dayleaf/tokens';
import { StyleSheet, View } from 'react-native';

/** The logo's shapes, which fill the corners of the card area around a single card. */
export function CollageBackdrop() {
  return (
    <>
      <View style={[styles.shape, styles.greenLeaf]} />
      <View style={[styles.shape, styles.circle]} />
      <View style={[styles.shape, styles.orangeLeaf]} />
    </>
  );
}

const styles = StyleSheet.create({
  shape: { position: 'absolute', aspectRatio: 1 },
  greenLeaf: {
    left: 0,
    bottom: 0,
    width: 230,
    borderTopLeftRadius: 130,
    borderBottomRightRadius: 130,
    borderRadius: 18,
    backgroundColor: staticColors.logoGreen,
  },
  circle: {
    top: 4,
    right: 0,
    width: 190,
    borderRadius: 95,
    backgroundColor: staticColors.logoYellow,
  },
  orangeLeaf: {
    right: 0,
    bottom: 0,
    width: 160,
    borderTopRightRadius: 90,
    borderBottomLeftRadius: 90,
    borderRadius: 12,
    backgroundColor: staticColors.logoOrange,
  },
});
