// Map colours for each theme, and the Google Maps style built from them.

export const MAP_COLORS = {
  dark: {
    land: '#14161D',
    water: '#142A3B',
    park: '#1D2721',
    road: '#2C2F38',
    highway: '#454852',
    border: '#5A5D66',
    label: '#A3A19E',
  },
  light: {
    land: '#E8DFD0',
    water: '#B7CDD1',
    park: '#CFD3B8',
    road: '#F8F4EC',
    highway: '#C9BBA4',
    border: '#9A9080',
    label: '#55534F',
  },
};

export function buildGoogleMapStyle(colorScheme) {
  const colors = MAP_COLORS[colorScheme];
  const setColor = (featureType, elementType, color) => ({ featureType, elementType, stylers: [{ color }] });
  const hide = (featureType, elementType) => ({ featureType, elementType, stylers: [{ visibility: 'off' }] });
  return [
    setColor('all', 'geometry', colors.land),
    setColor('all', 'labels.text.fill', colors.label),
    setColor('all', 'labels.text.stroke', colors.land),
    setColor('administrative', 'geometry.stroke', colors.border),
    setColor('poi.park', 'geometry', colors.park),
    setColor('road', 'geometry', colors.road),
    setColor('road.highway', 'geometry', colors.highway),
    setColor('water', 'geometry', colors.water),
    hide('poi', 'labels'),
    hide('transit', 'all'),
  ];
}
