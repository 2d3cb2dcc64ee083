import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { fitAspectRatio } from '../../utils/photoGeometry';

/**
 * Fills the free space and centers in it the largest frame of `aspectRatio`.
 * @param {{aspectRatio: number, style?: object,
 *   renderContent: (size: import('../../utils/photoGeometry').Size) => import('react').ReactNode}} props
 */
export function FittedFrame({ aspectRatio, style, renderContent }) {
  const [bounds, setBounds] = useState({ width: 0, height: 0 });
  const size = fitAspectRatio(aspectRatio, bounds);
  return (
    <View
      testID="frame-bounds"
      onLayout={({ nativeEvent }) => setBounds(nativeEvent.layout)}
      style={[styles.bounds, style]}
    >
      <View testID="frame" style={[styles.frame, size]}>
        {renderContent(size)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bounds: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  frame: { position: 'absolute' },
});
