import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { countTreatmentsThrough, findGoalSession } from '../../../domain/progress';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FadeRing } from '../../components/FadeRing';
import { InkPhotoPair } from '../../components/InkPhoto';
import { ModalSurface } from '../../components/ModalSurface';
import { useAccountFlag } from '../../hooks/useAccountFlag';
import { useActions } from '../../hooks/useActions';
import { useHaptics } from '../../hooks/useHaptics';
import { radius, spacing, useTheme } from '../../theme';
import { formatCount } from '../../utils/text';
import { getGoalAdvice } from './progressMessages';

const RING_SIZE = 112;

/**
 * Marks a reached goal, once for each tattoo and goal.
 * @param {{tattoo: import('../../stores/tattooView').TattooView}} props
 */
export function GoalCelebration({ tattoo }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { setAccountFlag } = useActions();
  const { playSuccess } = useHaptics();
  const flagName = `goalCelebrated:${tattoo.id}:${tattoo.goalFadePct}`;
  const isCelebrated = useAccountFlag(flagName);
  const goalSession = findGoalSession(tattoo);
  const isVisible = useIsFocused() && goalSession !== null && !isCelebrated;

  useEffect(() => {
    if (isVisible) playSuccess();
  }, [isVisible, playSuccess]);

  if (!isVisible) return null;

  const closeDialog = () => setAccountFlag(flagName);
  async function openComparison() {
    await closeDialog();
    navigation.navigate('BeforeAfter', { tattooId: tattoo.id, sessionId: goalSession.id });
  }

  const { sessions, priorTreatmentCount } = tattoo;
  const treatmentCount = priorTreatmentCount + countTreatmentsThrough(sessions, goalSession.index);
  return (
    <ModalSurface placement="center" onClose={closeDialog}>
      <InkPhotoPair sessions={[sessions[0], goalSession]} style={styles.photos} />
      <View style={[styles.ring, { backgroundColor: colors.card }]}>
        <FadeRing fadePct={goalSession.fadePct} size={RING_SIZE} />
      </View>
      <View style={styles.texts}>
        <AppText role="heading" variant="h2" isCentered>
          You reached your goal
        </AppText>
        <AppText color="textSecondary" isCentered>
          {`It took ${formatCount(treatmentCount, 'session')} and a lot of patience. ${getGoalAdvice(tattoo.goalFadePct)}`}
        </AppText>
      </View>
      <View style={styles.texts}>
        <Button label="See before and after" onPress={openComparison} />
        <Button variant="text" label="Close" onPress={closeDialog} />
      </View>
    </ModalSurface>
  );
}

const styles = StyleSheet.create({
  photos: { borderRadius: radius.card },
  ring: {
    alignSelf: 'center',
    marginTop: -(RING_SIZE / 2 + spacing.xxl),
    padding: spacing.sm,
    borderRadius: radius.pill,
  },
  texts: { gap: spacing.sm },
});
