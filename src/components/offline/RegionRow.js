// One region: its size or progress, and the buttons that its status allows.
import { StyleSheet, View } from 'react-native';

import { getUserMessage, isUnavailableError } from '../../../domain/errors.js';
import { formatCount, formatMegabytes } from '../../../domain/format.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { SPACING } from '../../theme/layout.js';
import { AppText } from '../common/AppText.js';
import { IconButton } from '../common/IconButton.js';
import { ListRow } from '../common/ListRow.js';
import { ProgressBar } from '../common/ProgressBar.js';

const DOWNLOAD_BUTTONS = {
  available: { icon: 'arrow-down', verb: 'Download' },
  outdated: { icon: 'refresh', verb: 'Update', variant: 'primary' },
  damaged: { icon: 'refresh', verb: 'Repair', variant: 'primary' },
  failed: { icon: 'refresh', verb: 'Retry' },
};

function getSubtitle({ status, markerCount, byteCount, isDownloaded, download }, isOnline) {
  if (download?.loadedBytes > 0) {
    if (status === 'downloading' && download.loadedBytes === download.totalBytes) return 'Finishing…';
    return `${formatMegabytes(download.loadedBytes)} of ${formatMegabytes(download.totalBytes)}`;
  }
  if (status === 'downloading')
    return isDownloaded ? 'Fetching changes…' : `0 MB of ${formatMegabytes(byteCount)}`;
  if (byteCount === 0) return null;
  const size = `${formatCount(markerCount, 'marker')} · ${formatMegabytes(byteCount)}`;
  return status === 'current' && isOnline ? `${size} · up to date` : size;
}

function getNotice({ status, download }) {
  if (status === 'outdated') return { color: 'accentText', text: 'Update available' };
  if (status === 'damaged')
    return { color: 'error', text: 'Some markers can’t be read. Repair this download.' };
  if (status !== 'failed') return null;
  return isUnavailableError(download.error)
    ? { color: 'warning', text: 'Paused. It continues when you’re back online.' }
    : { color: 'error', text: getUserMessage(download.error) };
}

export function RegionRow({ item, isOnline, onDownload, onCancel, onDelete }) {
  const { name, status, isDownloaded, download } = item;
  const downloadButton = DOWNLOAD_BUTTONS[status];
  const notice = getNotice(item);
  useAnnouncement(status === 'failed' ? `${name}: ${notice.text}` : null);

  const buttons = (
    <View style={styles.buttons}>
      {downloadButton && (
        <IconButton
          icon={downloadButton.icon}
          label={`${downloadButton.verb} ${name}`}
          variant={downloadButton.variant}
          isDisabled={!isOnline}
          onPress={() => onDownload(item)}
        />
      )}
      {download && (
        <IconButton icon="close" label={`Cancel ${name} download`} onPress={() => onCancel(item)} />
      )}
      {isDownloaded && !download && (
        <IconButton icon="trash-outline" label={`Delete ${name}`} onPress={() => onDelete(item)} />
      )}
    </View>
  );

  return (
    <ListRow title={name} subtitle={getSubtitle(item, isOnline)} trailing={buttons}>
      {notice && (
        <AppText variant="bodySmall" color={notice.color}>
          {notice.text}
        </AppText>
      )}
      {(status === 'downloading' || download?.loadedBytes > 0) && (
        <ProgressBar
          label={`${name} download`}
          progress={download.totalBytes > 0 ? download.loadedBytes / download.totalBytes : 0}
          style={styles.progress}
        />
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  progress: { marginTop: SPACING.sm, marginBottom: SPACING.xs },
});
