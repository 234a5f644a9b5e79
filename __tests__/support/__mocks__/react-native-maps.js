// Views in place of the native map. The real clustering library runs on top of them.
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

export const PROVIDER_GOOGLE = 'google';

export default function MapView({ ref, initialRegion, onMapReady, ...props }) {
  const reportReady = useEffectEvent(onMapReady);
  useImperativeHandle(ref, () => ({
    animateToRegion: (region) => props.onRegionChangeComplete(region),
    animateCamera() {},
  }));
  useEffect(() => reportReady(), []);
  return <View testID="map" {...props} />;
}

export const Marker = (props) => <View accessible testID="map-marker" {...props} />;
export const Polyline = (props) => <View testID="map-polyline" {...props} />;
export const Polygon = (props) => <View testID="map-polygon" {...props} />;
export const Circle = (props) => <View testID="map-circle" {...props} />;
