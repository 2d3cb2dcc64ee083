import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconBadge } from './IconBadge';

/**
 * An empty, error or locked state: a picture, what happened and what to do next.
 * @param {{illustration?: import('react').ReactNode, icon?: import('lucide-react-native').LucideIcon,
 *   tone?: import('../theme/colors').Tone, title: string, message: string,
 *   action?: Parameters<typeof Button>[0]}} props Takes `illustration` or `icon`.
 */
export function StateMessage({ illustration, icon, tone, title, message, action }) {
  return (
    <View style={styles.container}>
      {illustration ?? <IconBadge icon={icon} tone={tone} size={72} />}
      <View style={styles.texts}>
        <AppText role="heading" variant="h2" isCentered>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      </View>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    paddingVertical: spacing.xxl,
  },
  texts: { maxWidth: 340, gap: spacing.sm },
  action: { alignSelf: 'stretch' },
});
