import { useServices } from '@/app/store/appContext';
import { useSettings } from '@/app/store/selectors';
import { SegmentedControl } from '@/components/SegmentedControl';
import { infoText } from '@/constants/text/info';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import { Section } from './Section';

export function ThemeSection() {
  const settings = useSettings();
  const [updateSettings] = useAsyncAction(useServices().updateSettings);
  return (
    <Section title={infoText.theme}>
      <SegmentedControl
        label={infoText.theme}
        labelsByValue={infoText.themePreferences}
        selectedValue={settings.themePreference}
        onChange={(themePreference) => updateSettings({ themePreference })}
      />
    </Section>
  );
}
