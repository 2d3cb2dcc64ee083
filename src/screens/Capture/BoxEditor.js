import { Image } from 'expo-image';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { photoColors, radius, spacing } from '../../theme';
import { dragRect, findDragTarget, roundRect } from '../../utils/rectEditing';
import { EditableBox } from './EditableBox';

/** The touch area extends past the photo, so that a handle on its edge has a full-size target. */
export const TOUCH_MARGIN = spacing.xl;

/**
 * The photo with its two boxes. A drag runs on the UI thread, and calls `onChange` when it ends.
 * @param {{uri: string, size: import('../../utils/photoGeometry').Size,
 *   rects: import('../../utils/rectEditing').Rects,
 *   onChange: import('react').Dispatch<import('react').SetStateAction<object>>,
 *   onLoad: (event: import('expo-image').ImageLoadEventData) => void}} props
 */
export function BoxEditor({ uri, size, rects, onChange, onLoad }) {
  const liveRects = useSharedValue(rects);
  const drag = useSharedValue(null);
  useEffect(() => {
    liveRects.set(rects);
  }, [liveRects, rects]);

  const commitRect = (rectName, rect) =>
    onChange((currentRects) => ({ ...currentRects, [rectName]: roundRect(rect) }));

  const panGesture = Gesture.Pan()
    .withTestId('box-drag')
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ x, y }) => {
      const point = { x: x - TOUCH_MARGIN, y: y - TOUCH_MARGIN };
      const { rectName, corner } = findDragTarget(liveRects.get(), point, size);
      drag.set({ rectName, corner, startRect: liveRects.get()[rectName] });
    })
    .onUpdate(({ translationX, translationY }) => {
      const { rectName, corner, startRect } = drag.get();
      const offset = { x: translationX / size.width, y: translationY / size.height };
      liveRects.set({ ...liveRects.get(), [rectName]: dragRect(startRect, corner, offset) });
    })
    .onEnd(() => {
      const { rectName } = drag.get();
      scheduleOnRN(commitRect, rectName, liveRects.get()[rectName]);
    });

  return (
    <GestureDetector gesture={panGesture}>
      <View collapsable={false} style={styles.touchArea}>
        <View style={styles.photoArea}>
          <Image source={uri} cachePolicy="memory" onLoad={onLoad} style={styles.photo} />
          {Object.entries(rects).map(([rectName, rect]) => (
            <EditableBox key={rectName} {...{ rectName, rect, liveRects }} onChange={commitRect} />
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  touchArea: { position: 'absolute', inset: -TOUCH_MARGIN, padding: TOUCH_MARGIN },
  photoArea: { flex: 1 },
  photo: {
    flex: 1,
    borderRadius: radius.control,
    backgroundColor: photoColors.backdrop,
    pointerEvents: 'none',
  },
});
