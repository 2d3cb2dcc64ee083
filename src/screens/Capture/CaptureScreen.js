import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';

import { RemovedItemScreen } from '../../components/RemovedItemScreen';
import { useAdapters } from '../../hooks/useServices';
import { useTattoo } from '../../hooks/useTattoo';
import { ThemeProvider } from '../../theme';
import { CaptureFlow } from './CaptureFlow';
import { RedrawFlow } from './RedrawFlow';

/**
 * @param {{navigation: object, route: {params: {tattooId: string, sessionId?: string,
 *   mode?: 'retake' | 'redraw'}}}} props
 */
export function CaptureScreen({ navigation, route }) {
  const { tattooId, sessionId, mode } = route.params;
  const { photoProcessing, crashReports } = useAdapters();
  // The tattoo as it was on opening: no sync result or lapse may close the screen on a photo.
  const [tattoo] = useState(useTattoo(tattooId));
  const session = tattoo?.sessions.find(({ id }) => id === sessionId);
  const isLocked = !sessionId && tattoo?.canAddSession === false;

  useEffect(() => {
    if (!isLocked) return;
    // Tattoo Detail explains a tattoo that was refused or deleted elsewhere.
    if (tattoo.failureMessage) navigation.popTo('TattooDetail', { tattooId: tattoo.id });
    else navigation.replace('Paywall', { feature: 'tattoos' });
  }, [isLocked, navigation, tattoo]);
  useEffect(
    () => () => {
      photoProcessing.clearFiles().catch(crashReports.captureError);
    },
    [photoProcessing, crashReports],
  );

  if (isLocked) return null;
  if (!tattoo) return <RemovedItemScreen itemName="tattoo" />;
  if (sessionId && !session) return <RemovedItemScreen itemName="session" />;
  const Flow = mode === 'redraw' ? RedrawFlow : CaptureFlow;
  return (
    <ThemeProvider scheme="dark">
      <StatusBar style="light" />
      <Flow tattoo={tattoo} session={session} />
    </ThemeProvider>
  );
}
