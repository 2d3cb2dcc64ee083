import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StateMessage } from '../../components/StateMessage';
import { useAdapters } from '../../hooks/useServices';

/**
 * Replaces the camera when it is denied or fails to start.
 * @param {{header: import('react').ReactNode, isDenied: boolean, isBusy: boolean,
 *   onRestart: () => void, onPickPhoto?: () => void, onKeepPhoto?: () => void,
 *   children: import('react').ReactNode}} props `children` go above the buttons.
 */
export function CameraUnavailable(props) {
  const { header, isDenied, isBusy, onRestart, onPickPhoto, onKeepPhoto, children } = props;
  const { openSystemSettings } = useAdapters();
  const footer = (
    <>
      {children}
      {isDenied ? (
        <Button label="Open settings" onPress={openSystemSettings} />
      ) : (
        <Button label="Try again" onPress={onRestart} />
      )}
      {onPickPhoto && (
        <Button
          variant="secondary"
          icon={Images}
          label="Choose from gallery"
          isLoading={isBusy}
          onPress={onPickPhoto}
        />
      )}
      {onKeepPhoto && <Button variant="text" label="Keep the last photo" onPress={onKeepPhoto} />}
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <StateMessage
        icon={CameraOff}
        tone={isDenied ? 'accent' : 'warning'}
        title={isDenied ? 'Allow camera in settings' : 'The camera didn’t start'}
        message={
          isDenied
            ? 'Fadeline uses the camera only to photograph your tattoo.'
            : 'Another app may be using it. Close that app and try again.'
        }
      />
    </Screen>
  );
}
