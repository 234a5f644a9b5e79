// The Profile row that opens Offline data and says what is downloaded.
import { useNavigation } from '@react-navigation/native';
import sumBy from 'lodash/sumBy.js';

import { FEATURES } from '../../../domain/access.js';
import { formatCount, formatMegabytes } from '../../../domain/format.js';
import { useCanUse, useFeatureGate } from '../../hooks/useFeatureAccess.js';
import { useRegionItems } from '../../hooks/useRegions.js';
import { ListRow } from '../common/ListRow.js';

function describeRegions(items, canUseRegions) {
  const activeDownload = items.find(({ status }) => status === 'downloading');
  if (activeDownload) return `Downloading ${activeDownload.name}…`;
  const downloadedItems = items.filter(({ isDownloaded }) => isDownloaded);
  if (downloadedItems.length === 0) return 'Download states for roads with no signal';
  const names =
    downloadedItems.length === 1 ? downloadedItems[0].name : formatCount(downloadedItems.length, 'region');
  if (!canUseRegions) return `${names} · kept for when you have Pro`;
  const hasUpdate = downloadedItems.some(({ status }) => status === 'outdated' || status === 'damaged');
  return `${names} · ${hasUpdate ? 'update available' : formatMegabytes(sumBy(downloadedItems, 'byteCount'))}`;
}

export function OfflineDataRow() {
  const navigation = useNavigation();
  const runWithFeature = useFeatureGate();
  const canUseRegions = useCanUse(FEATURES.offlineRegions);
  const { items } = useRegionItems({ isEnabled: canUseRegions });
  return (
    <ListRow
      icon="cloud-download-outline"
      title="Offline data"
      subtitle={describeRegions(items, canUseRegions)}
      onPress={() => runWithFeature(FEATURES.offlineRegions, () => navigation.navigate('OfflineData'))}
    />
  );
}
