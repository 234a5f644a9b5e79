// Photos at full size, with their credits.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/common/AppText.js';
import { Screen, ScreenFooter } from '../components/common/Screen.js';
import { PhotoPager } from '../components/markerDetail/PhotoPager.js';
import { ZoomablePhoto } from '../components/markerDetail/ZoomablePhoto.js';

export function PhotoViewerScreen({ route }) {
  const { photoUrls, photoCredits = [], index: initialIndex = 0 } = route.params;
  const [photoIndex, setPhotoIndex] = useState(initialIndex);
  const getLabel = (index) => `Photo ${index + 1} of ${photoUrls.length}`;
  return (
    <Screen title={getLabel(photoIndex)} isModal>
      <View style={styles.pager}>
        <PhotoPager
          photoUrls={photoUrls}
          initialIndex={initialIndex}
          renderPhoto={(uri, index) => <ZoomablePhoto uri={uri} label={getLabel(index)} />}
          onIndexChange={setPhotoIndex}
        />
      </View>
      {Boolean(photoCredits[photoIndex]) && (
        <ScreenFooter>
          <AppText variant="caption" color="textMuted">
            Photo credit
          </AppText>
          <AppText variant="bodySmall" color="textSecondary">
            {photoCredits[photoIndex]}
          </AppText>
        </ScreenFooter>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });
