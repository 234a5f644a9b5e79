// Here's layout while the first position is found.
import { StyleSheet } from 'react-native';

import { RADII, SPACING } from '../../theme/layout.js';
import { ListSkeleton, Skeleton, SkeletonBlock } from '../feedback/Skeleton.js';

export function HereSkeleton() {
  return (
    <>
      <Skeleton style={styles.header}>
        <SkeletonBlock width="30%" />
        <SkeletonBlock width="65%" height={36} />
        <SkeletonBlock height={128} borderRadius={RADII.card} />
        <SkeletonBlock width="45%" height={22} style={styles.heading} />
      </Skeleton>
      <ListSkeleton rowCount={5} />
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.md }, heading: { marginVertical: SPACING.sm } });
