// The two filter switches that Here, Map, search and Catalog share.
import { View } from 'react-native';

import { FEATURES } from '../../../domain/access.js';
import { SettingSwitch } from '../form/SettingSwitch.js';

export function VisitedFilterSwitch() {
  return <SettingSwitch name="isVisitedHidden" title="Hide markers I’ve visited" />;
}

export function MarkerFilterSwitches({ style }) {
  return (
    <View style={style}>
      <SettingSwitch
        name="includeInactive"
        feature={FEATURES.inactiveMarkers}
        title="Show hidden, missing and removed"
      />
      <VisitedFilterSwitch />
    </View>
  );
}
