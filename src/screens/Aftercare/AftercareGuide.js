import PhoneCall from 'lucide-react-native/icons/phone-call';
import { StyleSheet, View } from 'react-native';

import { HEALING_PHASES } from '../../../domain/aftercare';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { IconBadge } from '../../components/IconBadge';
import { Section } from '../../components/Section';
import { TileGrid } from '../../components/Tiles';
import { TimelineItem } from '../../components/TimelineItem';
import { TitleBlock } from '../../components/TitleBlock';
import { spacing, useStyles } from '../../theme';
import { DISCLAIMER_TEXT } from '../../utils/disclaimer';
import { CARE_RULES, PHASE_CONTENT, WARNING_SIGNS } from './aftercareContent';

/**
 * The general information, which is the same for every tattoo.
 * @param {{currentPhaseId?: string}} props
 */
export function AftercareGuide({ currentPhaseId }) {
  return (
    <>
      <WarningSigns />
      <Section title="How healing usually goes">
        <HealingCourse currentPhaseId={currentPhaseId} />
      </Section>
      <Section title="Caring for your skin">
        <CareRules />
      </Section>
      <AppText variant="small" color="textSecondary">
        {`This is general information, not medical advice. ${DISCLAIMER_TEXT}`}
      </AppText>
    </>
  );
}

function WarningSigns() {
  const styles = useStyles(createStyles);
  return (
    <Section title="When to contact your provider">
      <Card>
        <View style={styles.row}>
          <IconBadge icon={PhoneCall} tone="error" size={36} isRound />
          <TitleBlock title="Call the same day if you notice" />
        </View>
        {WARNING_SIGNS.map((sign) => (
          <View key={sign} style={styles.row}>
            <View style={styles.bullet} />
            <AppText style={styles.flexible}>{sign}</AppText>
          </View>
        ))}
        <AppText variant="smallStrong">
          If you have trouble breathing, or your face or throat swells, get emergency help.
        </AppText>
      </Card>
    </Section>
  );
}

function HealingCourse({ currentPhaseId }) {
  const styles = useStyles(createStyles);
  return (
    <View>
      {HEALING_PHASES.map(({ id }, index) => {
        const { icon, title, period, typicalText } = PHASE_CONTENT[id];
        const isCurrent = id === currentPhaseId;
        return (
          <TimelineItem
            key={id}
            icon={icon}
            tone={isCurrent || !currentPhaseId ? 'accent' : 'neutral'}
            isFirst={index === 0}
            isLast={index === HEALING_PHASES.length - 1}
          >
            <Card accessible style={[styles.phase, isCurrent && styles.currentPhase]}>
              <View style={styles.row}>
                <View style={styles.flexible}>
                  <AppText variant="label" color="textSecondary">
                    {period}
                  </AppText>
                  <AppText variant="bodyStrong">{title}</AppText>
                </View>
                {isCurrent && <Chip label="Now" />}
              </View>
              <AppText variant="small" color="textSecondary">
                {typicalText}
              </AppText>
            </Card>
          </TimelineItem>
        );
      })}
    </View>
  );
}

function CareRules() {
  const styles = useStyles(createStyles);
  return (
    <TileGrid columnCount={2}>
      {CARE_RULES.map(({ icon, title, description }) => (
        <Card key={title} accessible style={styles.rule}>
          <IconBadge icon={icon} />
          <View>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="small" color="textSecondary">
              {description}
            </AppText>
          </View>
        </Card>
      ))}
    </TileGrid>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    flexible: { flex: 1 },
    bullet: {
      width: 6,
      height: 6,
      marginHorizontal: 15,
      borderRadius: 3,
      backgroundColor: colors.error,
    },
    phase: { gap: spacing.xs, padding: 14 },
    currentPhase: { borderColor: colors.accent },
    rule: { flexGrow: 1, padding: 14 },
  });
