import Banknote from 'lucide-react-native/icons/banknote';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { layout, spacing, useTheme } from '../../theme';
import { CURRENCIES } from '../../utils/currencies';
import { AppText } from '../AppText';
import { OptionCard } from '../OptionCard';
import { PressableScale } from '../PressableScale';
import { Sheet } from '../Sheet';
import { FormTextField } from '../TextField';

/** @param {{control: import('react-hook-form').Control, localeCurrency: string}} props */
export function PriceField({ control, localeCurrency }) {
  const { colors } = useTheme();
  const { field } = useController({ control, name: 'currency', rules: { deps: 'price' } });
  const [isChoosing, setIsChoosing] = useState(false);
  const codes = new Set([field.value, localeCurrency, ...CURRENCIES.map(({ code }) => code)]);

  const currencyButton = (
    <PressableScale
      aria-label={`Currency: ${field.value}`}
      onPress={() => {
        Keyboard.dismiss();
        setIsChoosing(true);
      }}
      style={styles.currencyButton}
    >
      <AppText variant="bodyStrong" color="accentText">
        {field.value}
      </AppText>
      <ChevronDown size={16} color={colors.accentText} />
    </PressableScale>
  );
  return (
    <View>
      <FormTextField
        control={control}
        name="price"
        label="Price (optional)"
        icon={Banknote}
        inputMode="decimal"
        placeholder="What you paid"
        trailing={currencyButton}
      />
      {isChoosing && (
        <Sheet title="Currency" onClose={() => setIsChoosing(false)}>
          <View role="radiogroup" aria-label="Currency" style={styles.options}>
            {[...codes].map((code) => (
              <OptionCard
                key={code}
                title={code}
                description={CURRENCIES.find((currency) => currency.code === code)?.name}
                isSelected={code === field.value}
                onPress={() => {
                  field.onChange(code);
                  setIsChoosing(false);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  currencyButton: {
    minHeight: layout.minTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  options: { gap: spacing.sm },
});
