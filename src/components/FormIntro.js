import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';
import { IconBadge } from './IconBadge';

/**
 * What a short form is for, above its fields.
 * @param {{icon: import('lucide-react-native').LucideIcon, tone?: import('../theme/colors').Tone,
 *   title: string, message: string}} props
 */
export function FormIntro({ icon, tone, title, message }) {
  return (
    <View style={styles.intro}>
      <IconBadge icon={icon} tone={tone} size={52} />
      <AppText role="heading" variant="h2" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.xs },
  title: { marginTop: spacing.md },
});
