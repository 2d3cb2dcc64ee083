import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconBadge } from './IconBadge';
import { ModalSurface } from './ModalSurface';

/**
 * A consequential choice; render it only while it is open. `actions` are `Button` props, and a
 * cancel button follows them.
 * @param {{icon: import('lucide-react-native').LucideIcon, tone?: import('../theme/colors').Tone,
 *   title: string, message: string, actions: Parameters<typeof Button>[0][], cancelLabel?: string,
 *   onClose: () => void, children?: import('react').ReactNode}} props
 */
export function Dialog(props) {
  const { icon, tone, title, message, actions, cancelLabel = 'Cancel', onClose, children } = props;
  return (
    <ModalSurface placement="center" onClose={onClose}>
      <View style={styles.heading}>
        <IconBadge icon={icon} tone={tone} size={52} isRound />
        <AppText role="heading" variant="h3" isCentered>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      </View>
      {children}
      <View style={styles.actions}>
        {actions.map((action) => (
          <Button key={action.label} {...action} />
        ))}
        <Button variant="secondary" label={cancelLabel} onPress={onClose} />
      </View>
    </ModalSurface>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.sm },
  actions: { gap: spacing.sm },
});
