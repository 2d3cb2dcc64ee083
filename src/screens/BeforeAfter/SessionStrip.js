import { useRef } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Photo } from '../../components/Photo';
import { PressableScale } from '../../components/PressableScale';
import { useHaptics } from '../../hooks/useHaptics';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { layout, radius, spacing, useStyles } from '../../theme';
import { formatDate } from '../../utils/dates';
import { getSessionResultLabel, getSessionTitle } from '../../utils/sessionLabels';

const ITEM_WIDTH = 76;
const LARGE_TEXT_ITEM_WIDTH = 136;
const THUMBNAIL_HEIGHT = 72;
const ITEM_PADDING = spacing.xs;
const LIST_PADDING = layout.gutter - ITEM_PADDING;

/**
 * Thumbnails of the sessions after the baseline, opening with the selected one in view.
 * @param {{sessions: import('../../stores/tattooView').SessionView[], selectedId: string,
 *   onSelect: (sessionId: string) => void}} props `sessions` includes the baseline.
 */
export function SessionStrip({ sessions, selectedId, onSelect }) {
  const styles = useStyles(createStyles);
  const { playSelection } = useHaptics();
  const listRef = useRef(null);
  const { width: windowWidth } = useWindowDimensions();
  const itemWidth = useIsLargeText() ? LARGE_TEXT_ITEM_WIDTH : ITEM_WIDTH;
  const laterSessions = sessions.slice(1);
  const getItemOffset = (index) => LIST_PADDING + index * itemWidth;

  function scrollToSelection() {
    const index = laterSessions.findIndex(({ id }) => id === selectedId);
    const offset = Math.max(0, getItemOffset(index + 0.5) - windowWidth / 2);
    const maxOffset = Math.max(0, getItemOffset(laterSessions.length) + LIST_PADDING - windowWidth);
    listRef.current.scrollToOffset({ offset: Math.min(offset, maxOffset), animated: false });
  }

  function renderSession({ item: session }) {
    const isSelected = session.id === selectedId;
    const title = getSessionTitle(session, sessions);
    const { label: resultText } = getSessionResultLabel(session);
    return (
      <PressableScale
        role="radio"
        aria-checked={isSelected}
        aria-label={`${title}, ${formatDate(session.visitDate)}, ${resultText}`}
        onPress={() => {
          playSelection();
          onSelect(session.id);
        }}
        style={[styles.item, { width: itemWidth }]}
      >
        <View style={[styles.outline, isSelected && styles.selectedOutline]}>
          <Photo photoKey={session.photoKey} style={styles.thumbnail} />
        </View>
        <AppText
          variant="chip"
          color={isSelected ? 'accentText' : 'textSecondary'}
          isCentered
          numberOfLines={1}
        >
          {title}
        </AppText>
      </PressableScale>
    );
  }

  return (
    <FlatList
      ref={listRef}
      horizontal
      role="radiogroup"
      aria-label="Session to compare"
      data={laterSessions}
      renderItem={renderSession}
      getItemLayout={(_data, index) => ({ index, length: itemWidth, offset: getItemOffset(index) })}
      onContentSizeChange={scrollToSelection}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.listContent}
    />
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    list: { flexGrow: 0 },
    listContent: { paddingHorizontal: LIST_PADDING },
    item: { gap: spacing.xs, paddingHorizontal: ITEM_PADDING },
    outline: { padding: 2, borderWidth: 2, borderColor: colors.page, borderRadius: radius.card },
    selectedOutline: { borderColor: colors.accent },
    thumbnail: { height: THUMBNAIL_HEIGHT, borderRadius: radius.control },
  });
