import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { layout } from '../../theme';

/** Larger text would leave no room for the photo on a small phone. */
const MAX_FONT_SCALE = 1.5;

/**
 * The line under the photo: what to do, or what to fix.
 * @param {{text: string, errorMessage?: string, style?: object}} props
 */
export function StepHint({ text, errorMessage, style }) {
  return (
    <View style={[styles.hint, style]}>
      <AppText
        role={errorMessage ? 'alert' : undefined}
        aria-live="polite"
        variant={errorMessage ? 'smallStrong' : 'small'}
        color={errorMessage ? 'error' : 'textSecondary'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        isCentered
      >
        {errorMessage ?? text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { justifyContent: 'center', paddingHorizontal: layout.gutter },
});
