import { Image } from 'expo-image';
import ImageUp from 'lucide-react-native/icons/image-up';
import { StyleSheet } from 'react-native';

import { Dialog } from '../../components/Dialog';
import { layout, radius } from '../../theme';

/**
 * Offers the photo of a capture that was interrupted.
 * @param {{uri: string, onUse: () => void, onDiscard: () => void, onClose: () => void}} props
 */
export function DraftDialog({ uri, onUse, onDiscard, onClose }) {
  return (
    <Dialog
      icon={ImageUp}
      title="Your unsaved photo"
      message="It was kept from last time. Taking a new one replaces it."
      actions={[
        { label: 'Use this photo', onPress: onUse },
        { label: 'Discard it', variant: 'danger', onPress: onDiscard },
      ]}
      cancelLabel="Not now"
      onClose={onClose}
    >
      <Image source={uri} cachePolicy="memory" style={styles.photo} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  photo: {
    alignSelf: 'center',
    width: 104,
    aspectRatio: layout.photoAspectRatio,
    borderRadius: radius.control,
  },
});
