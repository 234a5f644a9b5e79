// Map colours for each theme, and the Google Maps style built from them.

export const MAP_COLORS = {
  dark: {
    land: '#0F1116',
    water: '#142A3B',
    park: '#1D2721',
    road: '#2C2F38',
    highway: '#454852',
    border: '#5A5D66',
    label: '#A3A19E',
  },
  light: {
    land: '#DDD2BE',
    water: '#A9C3C9',
    park: '#C3C9A8',
    road: '#F4EFE6',
    highway: '#B8A78B',
    border: '#8C8170',
    label: '#55534F',
  },
};

export function buildGoogleMapStyle(colorScheme) {
  const colors = MAP_COLORS[colorScheme];
  const setColor = (featureType, elementType, color) => ({ featureType, elementType, stylers: [{ color }] });
  const hideFeature = (featureType, elementType) => ({
    featureType,
    elementType,
    stylers: [{ visibility: 'off' }],
  });
  return [
    setColor('all', 'geometry', colors.land),
    setColor('all', 'labels.text.fill', colors.label),
    setColor('all', 'labels.text.stroke', colors.land),
    setColor('administrative', 'geometry.stroke', colors.border),
    setColor('poi.park', 'geometry', colors.park),
    setColor('road', 'geometry', colors.road),
    setColor('road.highway', 'geometry', colors.highway),
    setColor('water', 'geometry', colors.water),
    hideFeature('poi', 'labels'),
    hideFeature('transit', 'all'),
  ];
}
