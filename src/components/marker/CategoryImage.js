// A marker's thumbnail: its photo over a pre-rendered category picture, which shows until the photo loads.
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { THUMBNAIL_IMAGES } from '../../../assets/thumbnails/index.js';
import { getMarkerStyle } from '../../theme/categories.js';
import { getContourSeed, THUMBNAIL_VARIANT_COUNT } from '../../theme/contours.js';
import { RADII } from '../../theme/layout.js';
import { Icon } from '../common/Icon.js';

/** @param marker Needs `id` and `category`; `status` and `photoUrl` are optional. */
export function CategoryImage({ marker: { id, category, status = 'active', photoUrl }, size = 60 }) {
  const variantIndex = getContourSeed(id) % THUMBNAIL_VARIANT_COUNT;
  const imageName = `${status === 'active' ? category : 'inactive'}_${variantIndex}`;
  return (
    <View aria-hidden style={[styles.container, { width: size, height: size }]}>
      <Image source={THUMBNAIL_IMAGES[imageName]} style={StyleSheet.absoluteFill} />
      <Icon name={`${getMarkerStyle({ category }).icon}-outline`} size={size * 0.42} color="onImage" />
      {Boolean(photoUrl) && (
        <Image
          source={{ uri: photoUrl }}
          recyclingKey={id}
          transition={150}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.thumbnail,
    overflow: 'hidden',
  },
});
