// Downloads, in one tap, every region that a plan crosses.
import sumBy from 'lodash/sumBy.js';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { FEATURES } from '../../../domain/access.js';
import { getUserMessage } from '../../../domain/errors.js';
import { useCanUse, useFeatureGate } from '../../hooks/useFeatureAccess.js';
import { useServices } from '../../hooks/useServices.js';
import { SPACING } from '../../theme/layout.js';
import { Badge } from '../common/Badge.js';
import { ListRow } from '../common/ListRow.js';
import { ProgressBar } from '../common/ProgressBar.js';

export function RouteRegionsRow({ regionNames }) {
  const { regions } = useServices();
  const { downloadedRegions, downloads } = useStore(regions.store);
  const canDownload = useCanUse(FEATURES.offlineRegions);
  const runWithFeature = useFeatureGate();
  const missingNames = regionNames.filter((name) => !canDownload || !downloadedRegions[name]);
  const error = missingNames.map((name) => downloads[name]?.error).find(Boolean);

  function getRegionProgress(name) {
    if (downloadedRegions[name]) return 1;
    return downloads[name]?.totalBytes > 0 ? downloads[name].loadedBytes / downloads[name].totalBytes : 0;
  }

  if (missingNames.length === 0) {
    return (
      <ListRow
        icon="checkmark"
        color="success"
        title="Ready for no signal"
        subtitle={regionNames.join(', ')}
      />
    );
  }
  if (missingNames.some((name) => downloads[name] && !downloads[name].error)) {
    return (
      <ListRow icon="cloud-download-outline" title="Downloading" subtitle={missingNames.join(', ')}>
        <ProgressBar
          label="Download progress"
          progress={sumBy(regionNames, getRegionProgress) / regionNames.length}
          style={styles.progress}
        />
      </ListRow>
    );
  }
  return (
    <ListRow
      icon="cloud-download-outline"
      title={error ? 'Retry the download' : 'Download for this drive'}
      subtitle={error ? getUserMessage(error) : missingNames.join(', ')}
      trailing={!canDownload && <Badge label="Pro" />}
      onPress={() =>
        runWithFeature(FEATURES.offlineRegions, () =>
          missingNames.forEach((name) => regions.downloadRegion(name)),
        )
      }
    />
  );
}

const styles = StyleSheet.create({ progress: { marginTop: SPACING.sm } });
