// Alert, voice, unit and appearance settings.
import { StyleSheet } from 'react-native';

import { formatShortDistance } from '../../domain/format.js';
import { ALERT_RADIUS_RANGE_M } from '../../domain/settings.js';
import { Screen, ScreenBody } from '../components/common/Screen.js';
import { SectionHeader } from '../components/common/SectionHeader.js';
import { SegmentedControl } from '../components/common/SegmentedControl.js';
import { SettingSwitch } from '../components/form/SettingSwitch.js';
import { SliderRow } from '../components/form/SliderRow.js';
import { VoiceSettings } from '../components/speech/VoiceSettings.js';
import { useServices } from '../hooks/useServices.js';
import { useSetting } from '../hooks/useSettings.js';

const UNIT_OPTIONS = [
  { value: 'imperial', label: 'Miles' },
  { value: 'metric', label: 'Kilometers' },
];
const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function SettingsScreen() {
  const { updateSettings } = useServices().settings;
  const alertRadiusM = useSetting('alertRadiusM');
  const units = useSetting('units');
  const appearance = useSetting('appearance');
  return (
    <Screen title="Settings">
      <ScreenBody contentStyle={styles.body}>
        <SectionHeader title="Alerts" />
        <SliderRow
          title="Alert radius"
          subtitle="How close you must come for a marker to count as passed"
          value={alertRadiusM}
          range={ALERT_RADIUS_RANGE_M}
          step={10}
          formatValue={(radiusM) => formatShortDistance(radiusM, units)}
          onChange={(value) => updateSettings({ alertRadiusM: value })}
        />
        <SettingSwitch
          name="isNarrativeOnlyEnabled"
          title="Only markers with a story"
          subtitle="Plain listings are still added to your trip"
        />
        <VoiceSettings />
        <SectionHeader title="Units" />
        <SegmentedControl
          label="Units"
          options={UNIT_OPTIONS}
          value={units}
          onChange={(value) => updateSettings({ units: value })}
        />
        <SectionHeader title="Appearance" />
        <SegmentedControl
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={(value) => updateSettings({ appearance: value })}
        />
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { paddingTop: 0 } });
