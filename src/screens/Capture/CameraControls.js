import Images from 'lucide-react-native/icons/images';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Timer from 'lucide-react-native/icons/timer';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { PressableScale } from '../../components/PressableScale';
import { layout, radius, spacing, useStyles, useTheme } from '../../theme';

const SHUTTER_SIZE = 76;

/**
 * @param {{timer: import('./useSelfTimer').SelfTimer, facing: 'front' | 'back', isReady: boolean,
 *   isBusy: boolean, onSwitchCamera: () => void, onPickPhoto?: () => void,
 *   leading?: import('react').ReactNode}} props Without `onPickPhoto` the gallery is hidden.
 */
export function CameraControls(props) {
  const { timer, facing, isReady, isBusy, onSwitchCamera, onPickPhoto, leading } = props;
  const styles = useStyles(createStyles);
  const isCounting = timer.remainingSeconds !== null;
  const isLocked = isBusy || isCounting;
  const isTimerOn = timer.delaySeconds > 0;
  return (
    <View style={styles.row}>
      <View style={styles.side}>
        {onPickPhoto && (
          <IconButton
            icon={Images}
            label="Choose from gallery"
            isDisabled={isLocked}
            onPress={onPickPhoto}
          />
        )}
        {leading}
      </View>
      <Shutter {...{ timer, isCounting, isReady, isBusy }} />
      <View style={[styles.side, styles.trailingSide]}>
        <View>
          <IconButton
            icon={isTimerOn ? Timer : TimerOff}
            variant={isTimerOn ? 'accent' : 'card'}
            label={`Self-timer: ${isTimerOn ? `${timer.delaySeconds} seconds` : 'off'}`}
            isDisabled={isLocked}
            onPress={timer.selectNextDelay}
          />
          {isTimerOn && (
            <View aria-hidden style={styles.delay}>
              <AppText variant="chip" color="accentText" allowFontScaling={false} isCentered>
                {`${timer.delaySeconds}s`}
              </AppText>
            </View>
          )}
        </View>
        <IconButton
          icon={SwitchCamera}
          label={`Switch to ${facing === 'back' ? 'front' : 'back'} camera`}
          isDisabled={isLocked}
          onPress={onSwitchCamera}
        />
      </View>
    </View>
  );
}

function Shutter({ timer, isCounting, isReady, isBusy }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <PressableScale
      aria-label={isCounting ? 'Cancel timer' : 'Take photo'}
      aria-busy={isBusy}
      disabled={!isReady || isBusy}
      onPress={isCounting ? timer.cancelTimer : timer.startTimer}
      style={styles.shutter}
    >
      <View style={isCounting ? styles.stopMark : styles.shutterFace}>
        {isBusy && <ActivityIndicator color={colors.onAccent} />}
      </View>
    </PressableScale>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: layout.gutter,
    },
    side: { flex: 1, flexDirection: 'row', gap: spacing.sm },
    trailingSide: { justifyContent: 'flex-end' },
    delay: { position: 'absolute', top: layout.minTouchTarget + 2, left: 0, right: 0 },
    shutter: {
      width: SHUTTER_SIZE,
      height: SHUTTER_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 3,
      borderColor: colors.accent,
      borderRadius: radius.pill,
    },
    shutterFace: {
      width: SHUTTER_SIZE - 14,
      height: SHUTTER_SIZE - 14,
      justifyContent: 'center',
      borderRadius: radius.pill,
      backgroundColor: colors.text,
    },
    stopMark: { width: 28, height: 28, borderRadius: 6, backgroundColor: colors.text },
  });
