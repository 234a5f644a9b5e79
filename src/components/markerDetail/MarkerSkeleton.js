// The actions and text of Marker detail while they load.
import { StyleSheet } from 'react-native';

import { RADII, SPACING } from '../../theme/layout.js';
import { Skeleton, SkeletonBlock } from '../feedback/Skeleton.js';

const LINE_WIDTHS = ['100%', '94%', '98%', '90%', '55%'];

export function MarkerSkeleton({ hasHeading }) {
  return (
    <Skeleton style={styles.skeleton}>
      {hasHeading && <SkeletonBlock height={160} borderRadius={RADII.card} />}
      {hasHeading && <SkeletonBlock width="75%" height={34} />}
      <SkeletonBlock height={66} borderRadius={RADII.thumbnail} />
      {LINE_WIDTHS.map((width) => (
        <SkeletonBlock key={width} width={width} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: SPACING.lg } });
