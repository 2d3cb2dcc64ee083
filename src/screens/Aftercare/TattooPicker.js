import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { PressableScale } from '../../components/PressableScale';
import { useHaptics } from '../../hooks/useHaptics';
import { layout, radius, spacing, useStyles } from '../../theme';

const MAX_PILL_WIDTH = 200;
/** How much of the previous pill stays in view beside the selected one. */
const PREVIOUS_PILL_WIDTH = 64;

/**
 * @param {{tattoos: {id: string, name: string}[], selectedId: string,
 *   onSelect: (tattooId: string) => void}} props
 */
export function TattooPicker({ tattoos, selectedId, onSelect }) {
  const styles = useStyles(createStyles);
  const { playSelection } = useHaptics();
  const scrollRef = useRef(null);
  const offsetsRef = useRef({});

  function selectTattoo(id) {
    playSelection();
    onSelect(id);
    scrollRef.current.scrollTo({ x: Math.max(0, offsetsRef.current[id] - PREVIOUS_PILL_WIDTH) });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label="Tattoo"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.listContent}
    >
      {tattoos.map(({ id, name }) => (
        <PressableScale
          key={id}
          role="radio"
          aria-checked={id === selectedId}
          aria-label={name}
          onPress={() => selectTattoo(id)}
          onLayout={({ nativeEvent }) => {
            offsetsRef.current[id] = nativeEvent.layout.x;
          }}
          style={[styles.pill, id === selectedId && styles.selectedPill]}
        >
          <AppText
            variant="smallStrong"
            color={id === selectedId ? 'onAccent' : 'text'}
            numberOfLines={1}
          >
            {name}
          </AppText>
        </PressableScale>
      ))}
    </ScrollView>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    list: { flexGrow: 0, marginHorizontal: -layout.gutter, marginBottom: spacing.sm },
    listContent: { gap: spacing.sm, paddingHorizontal: layout.gutter },
    pill: {
      minHeight: layout.minTouchTarget,
      maxWidth: MAX_PILL_WIDTH,
      justifyContent: 'center',
      paddingHorizontal: spacing.lg,
      borderWidth: 1,
      borderColor: colors.cardBorder,
      borderRadius: radius.pill,
      backgroundColor: colors.card,
    },
    selectedPill: { borderColor: colors.accent, backgroundColor: colors.accent },
  });
