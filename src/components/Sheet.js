import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ModalSurface } from './ModalSurface';

/**
 * A panel at the bottom of the screen; render it only while it is open.
 * @param {{title: string, onClose: () => void, children: import('react').ReactNode}} props
 */
export function Sheet({ title, onClose, children }) {
  return (
    <ModalSurface placement="bottom" onClose={onClose}>
      <View style={styles.header}>
        <AppText role="heading" variant="h2" style={styles.title}>
          {title}
        </AppText>
        <IconButton icon={X} label="Close" onPress={onClose} />
      </View>
      {children}
    </ModalSurface>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
