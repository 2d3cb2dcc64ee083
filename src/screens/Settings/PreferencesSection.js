import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import Vibrate from 'lucide-react-native/icons/vibrate';

import { RowGroup, SwitchRow } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { usePreferences } from '../../hooks/usePreferences';

const THEME_OPTIONS = [
  { value: 'system', label: 'System', icon: Smartphone },
  { value: 'light', label: 'Light', icon: Sun },
  { value: 'dark', label: 'Dark', icon: Moon },
];

/** The theme and haptics of this device. */
export function PreferencesSection() {
  const { theme, isHapticsEnabled, updatePreferences } = usePreferences();
  return (
    <Section title="Look and feel">
      <SegmentedControl
        label="Theme"
        options={THEME_OPTIONS}
        value={theme}
        onChange={(value) => updatePreferences({ theme: value })}
      />
      <RowGroup>
        <SwitchRow
          icon={Vibrate}
          title="Haptics"
          description="A gentle tap when you choose or save"
          value={isHapticsEnabled}
          onChange={(value) => updatePreferences({ isHapticsEnabled: value })}
        />
      </RowGroup>
    </Section>
  );
}
