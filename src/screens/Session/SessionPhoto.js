import VectorSquare from 'lucide-react-native/icons/vector-square';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { BOX_APPEARANCES, getRectStyle, MeasurementBox } from '../../components/MeasurementBox';
import { Photo } from '../../components/Photo';
import { usePhotoAspectRatio } from '../../hooks/usePhotoAspectRatio';
import { radius, spacing } from '../../theme';
import { formatDate } from '../../utils/dates';

/**
 * The whole photo, with its boxes on request.
 * @param {{session: import('../../stores/tattooView').SessionView}} props
 */
export function SessionPhoto({ session }) {
  const { aspectRatio, onLoad } = usePhotoAspectRatio();
  const [areBoxesShown, setAreBoxesShown] = useState(false);
  return (
    <Photo
      photoKey={session.photoKey}
      size="full"
      label={`Photo from ${formatDate(session.visitDate)}`}
      canRetry
      onLoad={onLoad}
      style={[styles.photo, { aspectRatio }]}
    >
      {areBoxesShown &&
        Object.keys(BOX_APPEARANCES).map((rectName) => (
          <MeasurementBox
            key={rectName}
            rectName={rectName}
            style={getRectStyle(session[rectName])}
          />
        ))}
      <View style={styles.toggle}>
        <IconButton
          icon={VectorSquare}
          variant={areBoxesShown ? 'accent' : 'onPhoto'}
          label={areBoxesShown ? 'Hide boxes' : 'Show boxes'}
          onPress={() => setAreBoxesShown(!areBoxesShown)}
        />
      </View>
    </Photo>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', borderRadius: radius.sheet },
  toggle: { position: 'absolute', top: spacing.md, right: spacing.md },
});
