// The read-aloud section of Settings.
import { FEATURES } from '../../../domain/access.js';
import { SPEECH_RATE_RANGE } from '../../../domain/settings.js';
import { useCanUse, useFeatureGate } from '../../hooks/useFeatureAccess.js';
import { useServices } from '../../hooks/useServices.js';
import { useSetting } from '../../hooks/useSettings.js';
import { SectionHeader } from '../common/SectionHeader.js';
import { SettingSwitch } from '../form/SettingSwitch.js';
import { SliderRow } from '../form/SliderRow.js';

export function VoiceSettings() {
  const { settings, speech } = useServices();
  const speechRate = useSetting('speechRate');
  const canReadAloud = useCanUse(FEATURES.readAloud);
  const runWithFeature = useFeatureGate();

  function changeRate(rate) {
    settings.updateSettings({ speechRate: rate });
    if (canReadAloud) speech.previewRate();
  }

  return (
    <>
      <SectionHeader
        title="Read aloud"
        action={{
          label: 'Hear a sample',
          onPress: () => runWithFeature(FEATURES.readAloud, speech.previewRate),
        }}
      />
      <SliderRow
        title="Voice rate"
        value={speechRate}
        range={SPEECH_RATE_RANGE}
        step={0.1}
        formatValue={(rate) => `${rate.toFixed(1)}×`}
        onChange={changeRate}
      />
      <SettingSwitch
        name="isHandsFreeEnabled"
        feature={FEATURES.readAloud}
        title="Hands-free"
        subtitle="Read each new marker as you pass it"
      />
      <SettingSwitch
        name="isAutoplayEnabled"
        feature={FEATURES.readAloud}
        title="Autoplay"
        subtitle="Start reading when you tap an alert"
      />
    </>
  );
}
