import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ErrorText } from '../../components/ErrorText';
import { layout } from '../../theme';

/** Larger text would leave no room for the photo on a small phone. */
const MAX_FONT_SCALE = 1.5;

/**
 * The line under the photo: what to do, or what to fix.
 * @param {{text: string, errorMessage?: string, style?: object}} props
 */
export function StepHint({ text, errorMessage, style }) {
  const textProps = { maxFontSizeMultiplier: MAX_FONT_SCALE, isCentered: true };
  return (
    <View style={[styles.hint, style]}>
      {errorMessage ? (
        <ErrorText {...textProps} variant="smallStrong" message={errorMessage} />
      ) : (
        <AppText {...textProps} variant="small" color="textSecondary">
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { justifyContent: 'center', paddingHorizontal: layout.gutter },
});
