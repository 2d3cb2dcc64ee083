import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { StyleSheet, View } from 'react-native';

import { usePhotoUri } from '../hooks/usePhotoUri';
import { spacing, useTheme } from '../theme';
import { Button } from './Button';
import { Skeleton } from './Skeleton';

/**
 * A stored photo with its loading and error states; `style` gives it a size. `canRetry` suits a
 * large photo that is not inside a button.
 * @param {{photoKey: string, size?: 'full' | 'thumbnail', label?: string, canRetry?: boolean,
 *   contentFit?: 'cover' | 'contain', contentPosition?: import('expo-image').ImageContentPosition,
 *   onLoad?: (event: import('expo-image').ImageLoadEventData) => void, style?: object,
 *   children?: import('react').ReactNode}} props `children` are drawn over the photo.
 */
export function Photo(props) {
  const { photoKey, size = 'thumbnail', label, canRetry, style, children, ...imageProps } = props;
  const { colors } = useTheme();
  const { uri, status, retry } = usePhotoUri(photoKey, size);
  return (
    <View style={[styles.frame, { backgroundColor: colors.deep }, style]}>
      {status === 'loading' && <Skeleton style={styles.skeleton} />}
      {status === 'ready' && (
        <Image
          source={uri}
          accessible={Boolean(label)}
          accessibilityLabel={label}
          cachePolicy="memory"
          recyclingKey={photoKey}
          style={StyleSheet.absoluteFill}
          {...imageProps}
        />
      )}
      {status === 'error' && (
        <View style={styles.error}>
          <ImageOff size={24} color={colors.textSecondary} />
          {canRetry && <Button variant="text" label="Load photo" onPress={retry} />}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  skeleton: { position: 'absolute', inset: 0, borderRadius: 0 },
  error: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
