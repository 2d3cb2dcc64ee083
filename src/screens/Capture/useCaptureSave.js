import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

import { useActions } from '../../hooks/useActions';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { useCountAdjustment } from '../../hooks/useCountAdjustment';
import { useHaptics } from '../../hooks/useHaptics';
import { showToast } from '../../stores/toastStore';
import { pickChangedFields } from '../../utils/pickChangedFields';

/**
 * Saves a capture and leaves the screen. After a failure the screen stays, with its photo.
 * @param {{tattooId: string, session?: object, photoUri?: string, rects: object,
 *   onSaved?: () => void}} capture
 * @returns {ReturnType<typeof useAsyncTask> & {isSavedRef: import('react').RefObject<boolean>}}
 *   `runTask` takes `{details, adjustment, replacedBaselineTreatmentCount}`, all optional.
 */
export function useCaptureSave({ tattooId, session, photoUri, rects, onSaved }) {
  const navigation = useNavigation();
  const actions = useActions();
  const applyAdjustment = useCountAdjustment(tattooId);
  const { playSuccess } = useHaptics();
  const isSavedRef = useRef(false);

  function writeCapture({ details = {}, replacedBaselineTreatmentCount: treatmentCount }) {
    if (session) {
      const changes = { ...pickChangedFields(session, details), ...rects };
      return actions.correctSession({ tattooId, sessionId: session.id, changes, photoUri });
    }
    const capture = { tattooId, photoUri, ...rects, ...details };
    if (treatmentCount === undefined) return actions.saveCapture(capture);
    return actions.replaceBaseline({ tattooId, capture, treatmentCount });
  }

  const saveTask = useAsyncTask(async (options = {}) => {
    if (isSavedRef.current) return;
    await writeCapture(options);
    playSuccess();
    showToast(photoUri ? 'Photo saved' : 'Boxes saved');
    isSavedRef.current = true;
    onSaved?.();
    await applyAdjustment(options.adjustment);
    if (session) navigation.goBack();
    else navigation.popTo('TattooDetail', { tattooId });
  });
  return { ...saveTask, isSavedRef };
}
