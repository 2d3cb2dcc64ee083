import { CameraView } from 'expo-camera';
import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { PressableScale } from '../../components/PressableScale';
import { Screen, useBottomInset } from '../../components/Screen';
import { darkColors, layout, radius, spacing } from '../../theme';
import { CameraControls } from './CameraControls';
import { CameraUnavailable } from './CameraUnavailable';
import { OverlaySlider } from './OverlaySlider';
import { StepHint } from './StepHint';
import { useCapturePermissions } from './useCapturePermissions';
import { usePhotoSource } from './usePhotoSource';
import { useSelfTimer } from './useSelfTimer';
import { Viewfinder } from './Viewfinder';

const DEFAULT_OVERLAY_PCT = 40;

/**
 * @param {{header: import('react').ReactNode, hint: string, overlayUri: string | null,
 *   lastPhotoUri?: string, onKeepPhoto: () => void,
 *   onPhoto: (photo: import('./usePhotoSource').CapturedPhoto) => void}} props The last photo stays
 *   available until a new one replaces it.
 */
export function PhotoStep({ header, hint, overlayUri, lastPhotoUri, onKeepPhoto, onPhoto }) {
  const bottomInset = useBottomInset();
  const { cameraStatus, isGalleryDenied } = useCapturePermissions();
  const cameraRef = useRef(null);
  const [facing, setFacing] = useState('back');
  const [cameraState, setCameraState] = useState('starting');
  const [overlayPct, setOverlayPct] = useState(DEFAULT_OVERLAY_PCT);
  const { takePhoto, pickPhoto, isBusy, problem } = usePhotoSource(onPhoto);
  const timer = useSelfTimer(() => takePhoto(cameraRef.current, facing));

  // iOS reports ready even after it has reported a mount error.
  const markReady = () => setCameraState((state) => (state === 'starting' ? 'ready' : state));
  function markFailed() {
    timer.cancelTimer();
    setCameraState('failed');
  }
  function restartCamera() {
    setFacing('back');
    setCameraState('starting');
  }

  const onPickPhoto = isGalleryDenied ? undefined : pickPhoto;
  const problemBanner = problem && (
    <Banner tone="error" message={problem.message}>
      {problem.retry && (
        <Button variant="secondary" isCompact label="Prepare it again" onPress={problem.retry} />
      )}
    </Banner>
  );

  if (cameraStatus === 'denied' || cameraState === 'failed') {
    return (
      <CameraUnavailable
        {...{ header, isBusy, onPickPhoto }}
        isDenied={cameraStatus === 'denied'}
        onRestart={restartCamera}
        onKeepPhoto={lastPhotoUri && onKeepPhoto}
      >
        {problemBanner}
      </CameraUnavailable>
    );
  }

  return (
    <Screen
      header={header}
      isScrollable={false}
      contentStyle={[styles.content, { paddingBottom: spacing.lg + bottomInset }]}
    >
      <Viewfinder
        overlayUri={overlayUri}
        overlayOpacity={overlayPct / 100}
        isMirrored={facing === 'front'}
        remainingSeconds={timer.remainingSeconds}
      >
        {cameraStatus === 'granted' && (
          // One view serves both cameras. On Android a view that unmounts unbinds every camera, its
          // replacement's included. iOS reports ready only once, so a switch keeps `cameraState`.
          <CameraView
            ref={cameraRef}
            facing={facing}
            ratio="4:3"
            onCameraReady={markReady}
            onMountError={markFailed}
            style={StyleSheet.absoluteFill}
          />
        )}
      </Viewfinder>
      {problem ? <View style={styles.problem}>{problemBanner}</View> : <StepHint text={hint} />}
      {overlayUri && <OverlaySlider opacityPct={overlayPct} onChange={setOverlayPct} />}
      <CameraControls
        {...{ timer, facing, isBusy, onPickPhoto }}
        isReady={cameraState === 'ready'}
        onSwitchCamera={() => setFacing(facing === 'back' ? 'front' : 'back')}
        leading={
          lastPhotoUri && (
            <PressableScale
              aria-label="Keep the last photo"
              disabled={isBusy}
              onPress={onKeepPhoto}
            >
              <Image source={lastPhotoUri} cachePolicy="memory" style={styles.lastPhoto} />
            </PressableScale>
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.sm },
  problem: { paddingHorizontal: layout.gutter },
  lastPhoto: {
    width: layout.minTouchTarget,
    height: layout.minTouchTarget,
    borderWidth: 2,
    borderColor: darkColors.accent,
    borderRadius: radius.control,
  },
});
