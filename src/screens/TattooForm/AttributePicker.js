import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ErrorText } from '../../components/ErrorText';
import { CheckMark, OptionCard } from '../../components/OptionCard';
import { Section } from '../../components/Section';
import { TileGrid } from '../../components/Tiles';
import { useHaptics } from '../../hooks/useHaptics';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { radius, spacing, useStyles } from '../../theme';
import { ATTRIBUTE_OPTIONS } from '../../utils/tattooLabels';
import { AttributePicture } from './AttributePicture';

const MIN_FOUR_COLUMN_WIDTH = 390;

function getColumnCount(optionCount, windowWidth) {
  if (optionCount === 4) return windowWidth >= MIN_FOUR_COLUMN_WIDTH ? 4 : 2;
  return Math.min(3, optionCount);
}

/**
 * A radio group of pictures for one Kirby-Desai attribute.
 * @param {{control: import('react-hook-form').Control, attribute: keyof typeof ATTRIBUTE_OPTIONS,
 *   title: string, description?: string}} props
 */
export function AttributePicker({ control, attribute, title, description }) {
  const { field, fieldState } = useController({ control, name: attribute });
  const skinType = useWatch({ control, name: 'skinType' });
  const { width } = useWindowDimensions();
  const Option = useIsLargeText() ? OptionCard : OptionTile;
  const options = ATTRIBUTE_OPTIONS[attribute];
  return (
    <Section title={title} description={description}>
      <ErrorText variant="smallStrong" message={fieldState.error?.message} />
      <View role="radiogroup" aria-label={title}>
        <TileGrid columnCount={getColumnCount(options.length, width)}>
          {options.map(({ value, label, description: optionDescription }) => (
            <Option
              key={value}
              title={label}
              description={optionDescription}
              leading={<AttributePicture {...{ attribute, value, skinType }} />}
              isSelected={field.value === value}
              onPress={() => field.onChange(value)}
            />
          ))}
        </TileGrid>
      </View>
    </Section>
  );
}

/** An `OptionCard` with its picture above the text. */
function OptionTile({ title, description, leading, isSelected, onPress }) {
  const styles = useStyles(createStyles);
  const { playSelection } = useHaptics();
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      aria-label={[title, description].filter(Boolean).join('. ')}
      onPress={() => {
        playSelection();
        onPress();
      }}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      {leading}
      <View style={styles.texts}>
        <AppText variant="chip" isCentered>
          {title}
        </AppText>
        {description && (
          <AppText variant="caption" color="textSecondary" isCentered>
            {description}
          </AppText>
        )}
      </View>
      {isSelected && (
        <View style={styles.mark}>
          <CheckMark isChecked isRound />
        </View>
      )}
    </Card>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    tile: {
      flexGrow: 1,
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.xs,
      paddingVertical: spacing.md,
      borderRadius: radius.control,
    },
    selectedTile: { borderColor: colors.accent, backgroundColor: colors.accentTint },
    texts: { alignSelf: 'stretch', gap: 2 },
    mark: { position: 'absolute', top: 6, right: 6 },
  });
