import Camera from 'lucide-react-native/icons/camera';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { StateMessage } from '../../components/StateMessage';
import { radius } from '../../theme';

/** Replaces the hero photo while the tattoo has no baseline. */
export function FirstPhotoPrompt() {
  return (
    <Card style={styles.card}>
      <StateMessage
        icon={Camera}
        title="Start with one photo"
        message="Every later photo is measured against it. Soft, even light on healed skin works best."
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: radius.sheet } });
