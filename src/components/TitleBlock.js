import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

/**
 * A title over an optional description, filling the free width of a row.
 * @param {{title: string, description?: string,
 *   titleColor?: keyof import('../theme/colors').Colors}} props
 */
export function TitleBlock({ title, description, titleColor }) {
  return (
    <View style={styles.block}>
      <AppText variant="bodyStrong" color={titleColor}>
        {title}
      </AppText>
      {description ? (
        <AppText variant="small" color="textSecondary">
          {description}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ block: { flex: 1, gap: 2 } });
