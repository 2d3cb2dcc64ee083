import FlipHorizontal from 'lucide-react-native/icons/flip-horizontal-2';
import ImageOff from 'lucide-react-native/icons/image-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { validateRects } from '../../../domain/validation';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { StateMessage } from '../../components/StateMessage';
import { useAsyncTask } from '../../hooks/useAsyncTask';
import { usePhotoAspectRatio } from '../../hooks/usePhotoAspectRatio';
import { useAdapters } from '../../hooks/useServices';
import { spacing } from '../../theme';
import { BoxEditor, TOUCH_MARGIN } from './BoxEditor';
import { FittedFrame } from './FittedFrame';
import { QualitySheet } from './QualitySheet';
import { StepHint } from './StepHint';
import { useQualityCheck } from './useQualityCheck';

const HINT = 'Fit the gold box around the ink.\nPut the white one on bare skin nearby.';

/**
 * @typedef {object} BoxesStepProps
 * @property {import('react').ReactNode} header
 * @property {{uri: string | null, status?: string, retry?: () => void}} photo New or stored.
 * @property {import('../../utils/rectEditing').Rects} rects
 * @property {Parameters<typeof useQualityCheck>[1]} baseline
 * @property {string} submitLabel
 * @property {string | null} [errorMessage]
 * @property {import('react').Dispatch<import('react').SetStateAction<object>>} onChangeRects
 * @property {(photo: object) => void} [onEditPhoto] Absent for a stored photo, as is `onRetake`.
 * @property {() => void} [onRetake]
 * @property {() => void | Promise<void>} onSubmit
 */

/** @param {BoxesStepProps} props */
export function BoxesStep(props) {
  const { header, photo, rects, baseline, onChangeRects, onEditPhoto, onRetake, onSubmit } = props;
  const { photoProcessing } = useAdapters();
  const { aspectRatio, onLoad } = usePhotoAspectRatio();
  const findProblems = useQualityCheck(photo.uri, baseline);
  const [problems, setProblems] = useState([]);
  const [rectError] = Object.values(validateRects(rects));

  const edit = useAsyncTask(async (editPhoto) => onEditPhoto(await editPhoto(photo.uri)));
  const submit = useAsyncTask(async ({ isChecked }) => {
    const foundProblems = isChecked ? await findProblems(rects) : [];
    setProblems(foundProblems);
    if (foundProblems.length === 0) await onSubmit();
  });

  if (photo.status === 'error') {
    return (
      <Screen header={header}>
        <StateMessage
          icon={ImageOff}
          title="Couldn’t load this photo"
          message="It isn’t on this phone yet. Check your connection and try again."
          action={{ label: 'Try again', onPress: photo.retry }}
        />
      </Screen>
    );
  }

  const renderEditButton = (icon, label, editPhoto) => (
    <IconButton
      {...{ icon, label }}
      isDisabled={edit.isRunning || submit.isRunning}
      onPress={() => edit.runTask(editPhoto)}
    />
  );
  const footer = (
    <>
      <Banner tone="error" message={edit.errorMessage ?? props.errorMessage} />
      <View style={styles.actions}>
        {onEditPhoto && renderEditButton(FlipHorizontal, 'Flip photo', photoProcessing.flipPhoto)}
        {onEditPhoto && renderEditButton(RotateCw, 'Rotate photo', photoProcessing.rotatePhoto)}
        <Button
          label={props.submitLabel}
          isDisabled={Boolean(rectError) || !photo.uri || edit.isRunning}
          isLoading={submit.isRunning}
          onPress={() => submit.runTask({ isChecked: true })}
          style={styles.submit}
        />
      </View>
    </>
  );
  const renderPhoto = (size) =>
    photo.uri ? (
      <BoxEditor {...{ size, rects, onLoad }} uri={photo.uri} onChange={onChangeRects} />
    ) : (
      <Skeleton style={size} />
    );

  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <FittedFrame aspectRatio={aspectRatio} style={styles.frame} renderContent={renderPhoto} />
      <StepHint text={HINT} errorMessage={rectError} style={styles.hint} />
      {problems.length > 0 && (
        <QualitySheet
          {...{ problems, onRetake }}
          onKeep={() => submit.runTask({ isChecked: false })}
          onClose={() => setProblems([])}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: { margin: TOUCH_MARGIN, marginBottom: spacing.sm },
  // Two lines high, so that the photo keeps its size when an error replaces the hint.
  hint: { minHeight: 48, paddingBottom: spacing.md },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  submit: { flex: 1 },
});
