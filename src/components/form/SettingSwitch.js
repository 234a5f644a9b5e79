// A switch bound to the boolean setting `name`. With `feature`, it is off and locked without that feature.
import { useCanUse, useFeatureGate } from '../../hooks/useFeatureAccess.js';
import { useServices } from '../../hooks/useServices.js';
import { useSetting } from '../../hooks/useSettings.js';
import { SwitchRow } from './SwitchRow.js';

function GatedSwitch({ feature, value, onChange, ...rowProps }) {
  const isLocked = !useCanUse(feature);
  const runWithFeature = useFeatureGate();
  return (
    <SwitchRow
      value={value && !isLocked}
      isLocked={isLocked}
      onChange={(isOn) => runWithFeature(feature, () => onChange(isOn))}
      {...rowProps}
    />
  );
}

export function SettingSwitch({ name, ...rowProps }) {
  const { settings } = useServices();
  const value = useSetting(name);
  const Row = rowProps.feature ? GatedSwitch : SwitchRow;
  return <Row value={value} onChange={(isOn) => settings.updateSettings({ [name]: isOn })} {...rowProps} />;
}
