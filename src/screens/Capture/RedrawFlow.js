import X from 'lucide-react-native/icons/x';
import { useState } from 'react';

import { DiscardGuard } from '../../components/DiscardGuard';
import { StackHeader } from '../../components/ScreenHeader';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { BoxesStep } from './BoxesStep';
import { useBaselineGuide } from './useBaselineGuide';
import { useCaptureSave } from './useCaptureSave';

/**
 * New boxes on a session's stored photo.
 * @param {{tattoo: import('../../stores/tattooView').TattooView,
 *   session: import('../../stores/tattooView').SessionView}} props
 */
export function RedrawFlow({ tattoo, session }) {
  const photo = usePhotoUri(session.photoKey, 'full');
  const baseline = useBaselineGuide(session.isBaseline ? undefined : tattoo.sessions[0]);
  const [rects, setRects] = useState({ inkRect: session.inkRect, skinRect: session.skinRect });
  const isEdited = rects.inkRect !== session.inkRect || rects.skinRect !== session.skinRect;
  const save = useCaptureSave({ tattooId: tattoo.id, session, rects });
  return (
    <>
      <BoxesStep
        {...{ photo, rects, baseline }}
        header={<StackHeader title="Redraw boxes" backIcon={X} backLabel="Close" />}
        submitLabel="Save boxes"
        errorMessage={save.errorMessage}
        onChangeRects={setRects}
        onSubmit={save.runTask}
      />
      <DiscardGuard isActive={isEdited} isSavedRef={save.isSavedRef} />
    </>
  );
}
