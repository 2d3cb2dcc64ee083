import X from 'lucide-react-native/icons/x';
import { useState } from 'react';

import { DiscardGuard } from '../../components/DiscardGuard';
import { StackHeader } from '../../components/ScreenHeader';
import { useSessionDetailsForm } from '../../hooks/useSessionDetailsForm';
import { BoxesStep } from './BoxesStep';
import { DetailsStep } from './DetailsStep';
import { DraftDialog } from './DraftDialog';
import { PhotoStep } from './PhotoStep';
import { StepBar } from './StepBar';
import { useBaselineGuide } from './useBaselineGuide';
import { useCaptureSave } from './useCaptureSave';
import { useCaptureSteps } from './useCaptureSteps';
import { useDraftPhoto } from './useDraftPhoto';

const STEPS = ['photo', 'boxes', 'details'];
const DEFAULT_RECTS = {
  inkRect: { x: 0.2, y: 0.2, w: 0.6, h: 0.55 },
  skinRect: { x: 0.38, y: 0.83, w: 0.24, h: 0.11 },
};

function getTitle(session, baseline) {
  if (session) return 'Retake photo';
  return baseline ? 'New session' : 'First photo';
}

function getCameraHint(session, baseline) {
  if (!baseline) return 'Use soft, even light.\nLeave some bare skin around the tattoo.';
  if (session?.isBaseline) return 'Treated since? Choose a photo from before, in your gallery.';
  if (baseline.isUnavailable)
    return 'Your first photo can’t load offline. Frame it as you did then.';
  return 'Line your tattoo up with your first photo.';
}

/**
 * A new photo in three steps: the baseline, a later session, or with `session` a retake. It holds
 * everything entered so far, so going back a step loses nothing.
 * @param {{tattoo: import('../../stores/tattooView').TattooView,
 *   session?: import('../../stores/tattooView').SessionView}} props
 */
export function CaptureFlow({ tattoo, session }) {
  const { step, setStep, goToPreviousStep } = useCaptureSteps(STEPS);
  const baseline = useBaselineGuide(tattoo.sessions[0]);
  const detailsForm = useSessionDetailsForm({ sessions: tattoo.sessions, session });
  const { photo, setPhoto, draft, dismissDraft, deleteDraft } = useDraftPhoto(tattoo.id);
  const { inkRect, skinRect } = baseline ?? DEFAULT_RECTS;
  const [rects, setRects] = useState({ inkRect, skinRect });
  const save = useCaptureSave({
    tattooId: tattoo.id,
    session,
    photoUri: photo?.uri,
    rects,
    onSaved: deleteDraft,
  });

  function acceptPhoto(nextPhoto) {
    const { form, context } = detailsForm;
    const galleryDate = nextPhoto.source === 'gallery' ? nextPhoto.takenDate : null;
    form.setValue('visitDate', galleryDate ?? session?.visitDate ?? context.today);
    form.clearErrors('visitDate');
    setPhoto(nextPhoto);
    setStep('boxes');
  }

  const header = (
    <>
      <StackHeader
        title={getTitle(session, baseline)}
        {...(goToPreviousStep ? { onBack: goToPreviousStep } : { backIcon: X, backLabel: 'Close' })}
      />
      <StepBar steps={STEPS} step={step} />
    </>
  );
  return (
    <>
      {step === 'photo' && (
        <PhotoStep
          header={header}
          hint={getCameraHint(session, baseline)}
          overlayUri={baseline?.uri}
          lastPhotoUri={photo?.uri}
          onKeepPhoto={() => setStep('boxes')}
          onPhoto={acceptPhoto}
        />
      )}
      {step === 'boxes' && (
        <BoxesStep
          {...{ header, photo, rects }}
          baseline={session?.isBaseline ? null : baseline}
          submitLabel="Continue"
          onChangeRects={setRects}
          onEditPhoto={(editedFile) => setPhoto({ ...photo, ...editedFile })}
          onRetake={goToPreviousStep}
          onSubmit={() => setStep('details')}
        />
      )}
      {step === 'details' && <DetailsStep {...{ header, tattoo, photo, detailsForm, save }} />}
      {draft && (
        <DraftDialog
          uri={draft.uri}
          onUse={() => acceptPhoto(draft)}
          onDiscard={deleteDraft}
          onClose={dismissDraft}
        />
      )}
      <DiscardGuard
        onDiscard={deleteDraft}
        isActive={photo !== null}
        isSavedRef={save.isSavedRef}
        title="Discard this photo?"
        message="It hasn’t been saved to your tattoo yet."
      />
    </>
  );
}
