import Camera from 'lucide-react-native/icons/camera';
import VectorSquare from 'lucide-react-native/icons/vector-square';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { spacing } from '../../theme';

/**
 * What the on-device check found, while the photo can still be taken again.
 * @param {{problems: {code: string, message: string}[], onRetake?: () => void, onKeep: () => void,
 *   onClose: () => void}} props
 */
export function QualitySheet({ problems, onRetake, onKeep, onClose }) {
  return (
    <Sheet title="This may not measure well" onClose={onClose}>
      <View style={styles.group}>
        {problems.map(({ code, message }) => (
          <Banner key={code} tone="warning" message={message} />
        ))}
      </View>
      <View style={styles.group}>
        {onRetake && <Button icon={Camera} label="Retake photo" onPress={onRetake} />}
        <Button
          variant={onRetake ? 'secondary' : 'primary'}
          icon={VectorSquare}
          label="Adjust boxes"
          onPress={onClose}
        />
        <Button variant="text" label="Keep it anyway" onPress={onKeep} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.sm } });
