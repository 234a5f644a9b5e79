// Pages horizontally through photos, filling its parent.
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

/** `renderPhoto(url, index)` fills one page. */
export function PhotoPager({ photoUrls, initialIndex = 0, renderPhoto, onIndexChange }) {
  const [size, setSize] = useState(null);
  return (
    <View
      testID="photo-pager"
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setSize({ width: layout.width, height: layout.height })
      }
    >
      {size && (
        <FlatList
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          data={photoUrls}
          initialScrollIndex={initialIndex}
          getItemLayout={(_urls, index) => ({ length: size.width, offset: size.width * index, index })}
          onScroll={(event) => onIndexChange(Math.round(event.nativeEvent.contentOffset.x / size.width))}
          renderItem={({ item, index }) => <View style={size}>{renderPhoto(item, index)}</View>}
        />
      )}
    </View>
  );
}
