import ImageOff from 'lucide-react-native/icons/image-off';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StateMessage } from '../../components/StateMessage';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { layout } from '../../theme';
import { computeComparisonLayout, getMaxFrameHeight } from '../../utils/comparisonLayout';
import { DragDivider } from './DragDivider';
import { PhotoPane } from './PhotoPane';

const PANE_GAP = 2;
/** The header, mode switch, summary, thumbnails and footer at the default text size. */
const CONTROLS_HEIGHT = 400;
const MIN_STAGE_HEIGHT = 290;

function useFrame(baseline, isSideBySide) {
  const window = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const freeHeight = Math.max(MIN_STAGE_HEIGHT, window.height - top - bottom - CONTROLS_HEIGHT);
  const width = isSideBySide ? (window.width - PANE_GAP) / 2 : window.width;
  return { width, height: Math.min(freeHeight, getMaxFrameHeight(baseline, width)) };
}

/** Falls back to the thumbnail while the full photo is loading or can't be downloaded. */
function useBestPhotoFile(photoKey) {
  const full = usePhotoUri(photoKey, 'full');
  const thumbnail = usePhotoUri(photoKey, 'thumbnail');
  return !full.uri && thumbnail.uri ? thumbnail : full;
}

/**
 * The two photos, lined up and edge to edge.
 * @param {{pair: import('./usePhotoPair').PhotoPair, isSideBySide: boolean}} props
 */
export function ComparisonStage({ pair, isSideBySide }) {
  const frame = useFrame(pair.before, isSideBySide);
  const files = {
    before: useBestPhotoFile(pair.before.photoKey),
    after: useBestPhotoFile(pair.after.photoKey),
  };

  const failedFiles = Object.values(files).filter(({ status }) => status === 'error');
  if (failedFiles.length > 0) {
    const retryDownloads = () => failedFiles.forEach(({ retry }) => retry());
    return (
      <View style={[styles.error, { minHeight: frame.height }]}>
        <StateMessage
          icon={ImageOff}
          title="Couldn’t load a photo"
          message="It isn’t on this phone yet. Check your connection and try again."
          action={{ label: 'Try again', variant: 'secondary', onPress: retryDownloads }}
        />
      </View>
    );
  }

  const layouts = computeComparisonLayout(pair.before, pair.after, frame);
  const [before, after] = ['before', 'after'].map((side) => (
    <PhotoPane
      key={side}
      {...{ side, frame }}
      photo={pair[side]}
      uri={files[side].uri}
      photoLayout={layouts[side]}
    />
  ));
  if (!isSideBySide) return <DragDivider {...{ before, after, frame }} />;
  return <View style={styles.panes}>{[before, after]}</View>;
}

const styles = StyleSheet.create({
  panes: { flexDirection: 'row', gap: PANE_GAP },
  error: { paddingHorizontal: layout.gutter },
});
