// The layers under the pins, for the area in view. dev/servers/baseMap.js builds their data.
import L from 'leaflet';

const VIEW_MARGIN = 0.5;
const WORLD_OFFSETS_DEGREES = [-360, 0, 360];
const GRATICULE_MIN_ZOOM = 11;
const GRATICULE_SPACING_PX = 26;
const GRATICULE_MAJOR_INTERVAL = 4;
const LABEL_SPACING_PX = { x: 112, y: 58 };
const LARGE_CITY_POPULATION = 400_000;

const buildFillStyle = (fillColor, fillOpacity = 1) => ({ stroke: false, fillColor, fillOpacity });
const buildStrokeStyle = (color, weight, opacity = 1) => ({ fill: false, color, weight, opacity });

// In drawing order. The lines are accurate to a few kilometres, so they stop before street zoom.
const LAYERS = [
  { name: 'land', getStyle: (colors) => buildFillStyle(colors.land) },
  { name: 'urbanAreas', minZoom: 5, maxZoom: 11, getStyle: (colors) => buildFillStyle(colors.road, 0.45) },
  {
    name: 'countyBorders',
    minZoom: 7,
    maxZoom: 12,
    getStyle: (colors) => buildStrokeStyle(colors.border, 0.6, 0.3),
  },
  {
    name: 'rivers',
    minZoom: 4,
    maxZoom: 12,
    getStyle: (colors, zoom) => buildStrokeStyle(colors.water, zoom / 3),
  },
  { name: 'borders', maxZoom: 12, getStyle: (colors) => buildStrokeStyle(colors.border, 0.8, 0.8) },
  { name: 'lakes', maxZoom: 12, getStyle: (colors) => buildFillStyle(colors.water) },
  {
    name: 'roads',
    minZoom: 6,
    maxZoom: 12,
    getStyle: (colors, zoom) => buildStrokeStyle(colors.road, zoom / 6),
  },
  {
    name: 'highways',
    minZoom: 5,
    maxZoom: 12,
    getStyle: (colors, zoom) => buildStrokeStyle(colors.highway, zoom / 6),
  },
];

function createShapeLayers(map, baseMap, colors) {
  const zoom = map.getZoom();
  const view = map.getBounds().pad(VIEW_MARGIN);
  const isInView = ([west, south, east, north], offset) =>
    view.intersects([
      [south, west + offset],
      [north, east + offset],
    ]);
  return LAYERS.filter(({ minZoom = 0, maxZoom = Infinity }) => zoom >= minZoom && zoom <= maxZoom).flatMap(
    ({ name, getStyle }) =>
      WORLD_OFFSETS_DEGREES.map((offset) =>
        L.geoJSON(
          baseMap[name].filter(({ bbox }) => isInView(bbox, offset)),
          {
            style: getStyle(colors, zoom),
            interactive: false,
            coordsToLatLng: ([lng, lat]) => L.latLng(lat, lng + offset),
          },
        ),
      ),
  );
}

/** Parallels and meridians give a sense of scale and movement where there are no streets to draw. */
function createGraticule(map, colors) {
  if (map.getZoom() < GRATICULE_MIN_ZOOM) return [];
  const view = map.getBounds().pad(VIEW_MARGIN);
  const [south, north, west, east] = [view.getSouth(), view.getNorth(), view.getWest(), view.getEast()];
  const stepDegrees = (GRATICULE_SPACING_PX * 360) / L.CRS.EPSG3857.scale(Math.floor(map.getZoom()));

  function createLines(fromDegrees, toDegrees, getEndPoints) {
    const lines = [];
    for (let index = Math.ceil(fromDegrees / stepDegrees); index * stepDegrees < toDegrees; index += 1) {
      const opacity = index % GRATICULE_MAJOR_INTERVAL === 0 ? 0.6 : 0.22;
      lines.push(
        L.polyline(getEndPoints(index * stepDegrees), {
          ...buildStrokeStyle(colors.highway, 1, opacity),
          interactive: false,
        }),
      );
    }
    return lines;
  }

  return [
    ...createLines(south, north, (lat) => [west, east].map((lng) => [lat, lng])),
    ...createLines(west, east, (lng) => [south, north].map((lat) => [lat, lng])),
  ];
}

/** `cities` are in order of population, so a larger city keeps its label. */
function createCityLabels(map, cities) {
  const view = map.getBounds();
  const labelPoints = [];
  const labels = [];
  for (const city of cities.filter(({ lat, lng }) => view.contains([lat, lng]))) {
    const point = map.latLngToContainerPoint(city);
    const isTooClose = ({ x, y }) =>
      Math.abs(x - point.x) < LABEL_SPACING_PX.x && Math.abs(y - point.y) < LABEL_SPACING_PX.y;
    if (labelPoints.some(isTooClose)) continue;
    const icon = L.divIcon({
      className: city.population >= LARGE_CITY_POPULATION ? 'city-label is-large' : 'city-label',
      html: Object.assign(document.createElement('span'), { textContent: city.name, ariaHidden: true }),
      iconSize: [0, 0],
    });
    labelPoints.push(point);
    labels.push(L.marker(city, { icon, pane: 'shadowPane', interactive: false, keyboard: false }));
  }
  return labels;
}

export function createBaseLayers(map, baseMap, colors) {
  return [
    ...createShapeLayers(map, baseMap, colors),
    ...createGraticule(map, colors),
    ...createCityLabels(map, baseMap.cities),
  ];
}
