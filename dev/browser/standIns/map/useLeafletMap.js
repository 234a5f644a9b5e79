// Hooks that keep a Leaflet map and its layers in step with React.
import L from 'leaflet';
import { useEffect, useEffectEvent, useState } from 'react';

import { wrapDegrees } from '../../../../domain/geo.js';
import { getVisibleBounds, showBounds } from './viewport.js';

const MAP_OPTIONS = {
  attributionControl: false,
  zoomControl: false,
  zoomAnimation: false,
  keyboard: false,
  trackResize: false,
  zoomSnap: 0,
  minZoom: 1,
  maxZoom: 20,
};

/** Returns the map, or null until its container has a size. */
export function useLeafletMap(containerRef, { initialBounds, padding, onBoundsChange, onPress, onDrag }) {
  const [map, setMap] = useState(null);
  const showInitialBounds = useEffectEvent((target) => showBounds(target, initialBounds, padding));
  const reportBounds = useEffectEvent(({ target }) => onBoundsChange?.(getVisibleBounds(target, padding)));
  const reportPress = useEffectEvent(({ latlng }) =>
    onPress?.({ lat: latlng.lat, lng: wrapDegrees(latlng.lng) }),
  );
  const reportDrag = useEffectEvent(() => onDrag?.());

  useEffect(() => {
    const leafletMap = L.map(containerRef.current, { ...MAP_OPTIONS, renderer: L.svg({ padding: 0.5 }) });
    leafletMap.createPane('shapePane');
    leafletMap.on('moveend', (event) => reportBounds(event));
    leafletMap.on('click', (event) => reportPress(event));
    leafletMap.on('dragstart', () => reportDrag());
    let hasView = false;
    const observer = new ResizeObserver(([{ contentRect }]) => {
      // A screen under another one has no size.
      if (contentRect.height === 0) return;
      leafletMap.invalidateSize({ animate: false });
      if (!hasView) showInitialBounds(leafletMap);
      hasView = true;
      setMap(leafletMap);
    });
    observer.observe(containerRef.current);
    return () => {
      observer.disconnect();
      leafletMap.remove();
    };
  }, [containerRef]);

  return map;
}

/** Shows `createLayers()`, again after each `eventName` and whenever the function changes. */
export function useLayers(map, eventName, createLayers) {
  useEffect(() => {
    if (!map) return undefined;
    const group = L.layerGroup().addTo(map);
    function replaceLayers() {
      group.clearLayers();
      createLayers().forEach((layer) => group.addLayer(layer));
    }
    replaceLayers();
    map.on(eventName, replaceLayers);
    return () => {
      map.off(eventName, replaceLayers);
      group.remove();
    };
  }, [map, eventName, createLayers]);
}
