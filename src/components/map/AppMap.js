// The themed map. The entry point supplies its implementation as `map.MapCanvas`.
import { useServices } from '../../hooks/useServices.js';
import { getMarkerPinName } from '../../theme/pins.js';
import { useTheme } from '../../theme/ThemeProvider.js';

const EMPTY_LIST = [];

export function buildMarkerPin(marker, isVisited = false) {
  const { id, lat, lng, title } = marker;
  return { id, lat, lng, imageName: getMarkerPinName(marker, isVisited), label: title, marker };
}

/**
 * Memoize the lists and `onPinPress`: the clustering library reindexes whenever one changes.
 *
 * @param props.label The map's name for screen readers.
 * @param props.initialBounds `{ north, south, east, west }`
 * @param props.pins `[{ id, lat, lng, imageName, label }]`, with `imageName` from assets/pins/.
 * @param props.polylines `[{ id, positions, color }]`
 * @param props.polygons `[{ id, rings, color, fillColor }]`; the rings after the first are holes.
 * @param props.circles `[{ id, center, radiusM, color, fillColor }]`
 * @param props.userPosition Shows the user's position when set.
 * @param props.padding `{ top, bottom }` covered by other views.
 * @param props.isClustered Merges overlapping pins, and reports a press on them to `onClusterPress(pins)`.
 * @param props.ref Has `showBounds(bounds)`, and `showPosition(position)`, which keeps the zoom.
 * Other events: `onBoundsChange(bounds)`, `onPinPress(pin)`, `onPress(position)` and `onDrag()`.
 */
export function AppMap({
  pins = EMPTY_LIST,
  polylines = EMPTY_LIST,
  polygons = EMPTY_LIST,
  circles = EMPTY_LIST,
  isInteractive = true,
  ...mapProps
}) {
  const { MapCanvas } = useServices().map;
  const { colorScheme } = useTheme();
  return (
    <MapCanvas
      colorScheme={colorScheme}
      pins={pins}
      polylines={polylines}
      polygons={polygons}
      circles={circles}
      isInteractive={isInteractive}
      {...mapProps}
    />
  );
}
