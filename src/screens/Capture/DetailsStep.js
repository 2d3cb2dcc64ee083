import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { SessionDetailsFields } from '../../components/SessionDetailsFields/SessionDetailsFields';
import { TitleBlock } from '../../components/TitleBlock';
import { layout, radius, spacing } from '../../theme';
import { getSessionRole } from '../../utils/sessionDetails';
import { getInsertionAdjustment } from '../../utils/treatmentCounts';
import { InsertSessionDialog, ReplaceBaselineDialog } from './SaveQuestionDialogs';

/**
 * @param {{header: import('react').ReactNode, tattoo: import('../../stores/tattooView').TattooView,
 *   photo: import('./usePhotoSource').CapturedPhoto,
 *   detailsForm: import('../../hooks/useSessionDetailsForm').SessionDetailsForm,
 *   save: ReturnType<typeof import('./useCaptureSave').useCaptureSave>}} props
 */
export function DetailsStep({ header, tattoo, photo, detailsForm, save }) {
  const { context, scrollRef, submitDetails } = detailsForm;
  const [question, setQuestion] = useState(null);

  function saveOrAsk(details) {
    if (getSessionRole(details.visitDate, context) === 'replacementBaseline') {
      return setQuestion({ kind: 'replaceBaseline', details });
    }
    const adjustment = !context.session && getInsertionAdjustment(tattoo.sessions, details);
    if (adjustment) return setQuestion({ kind: 'insertSession', details, adjustment });
    return save.runTask({ details });
  }

  function saveWithAnswer(answer) {
    setQuestion(null);
    save.runTask({ details: question.details, ...answer });
  }

  const footer = (
    <>
      <Banner tone="error" message={save.errorMessage} />
      <Button
        label="Save photo"
        isLoading={save.isRunning}
        onPress={() => submitDetails(saveOrAsk)}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer} scrollRef={scrollRef} contentStyle={styles.content}>
      <View style={styles.summary}>
        <Image source={photo.uri} cachePolicy="memory" style={styles.thumbnail} />
        <TitleBlock title={tattoo.name} description="You can change these details later." />
      </View>
      <SessionDetailsFields
        detailsForm={detailsForm}
        dateHelperText={
          photo.takenDate ? undefined : 'Check that this is when the photo was taken.'
        }
      />
      {question?.kind === 'replaceBaseline' && (
        <ReplaceBaselineDialog
          tattoo={tattoo}
          onConfirm={(count) => saveWithAnswer({ replacedBaselineTreatmentCount: count })}
          onClose={() => setQuestion(null)}
        />
      )}
      {question?.kind === 'insertSession' && (
        <InsertSessionDialog
          adjustment={question.adjustment}
          onConfirm={(adjustment) => saveWithAnswer({ adjustment })}
          onClose={() => setQuestion(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingTop: spacing.lg },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  thumbnail: { width: 60, aspectRatio: layout.photoAspectRatio, borderRadius: radius.control },
});
