import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

/**
 * A photo positioned by `computeComparisonLayout` in a parent that clips it. It is scaled by its size,
 * not by a transform, because expo-image decodes only as many pixels as its view has.
 * @param {import('expo-image').ImageProps &
 *   {photoLayout: import('../../utils/comparisonLayout').PhotoLayout}} props
 */
export function AlignedImage({ photoLayout, ...imageProps }) {
  const { rotationDeg, ...box } = photoLayout;
  return (
    <View style={[styles.box, box, { transform: [{ rotate: `${rotationDeg}deg` }] }]}>
      <Image cachePolicy="memory" style={StyleSheet.absoluteFill} {...imageProps} />
    </View>
  );
}

const styles = StyleSheet.create({ box: { position: 'absolute' } });
