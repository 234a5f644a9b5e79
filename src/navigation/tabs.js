// The five tabs. The route `<name>Tab` holds a stack whose first screen is `<name>`.

export const TABS = [
  { name: 'Here', icon: 'compass-outline' },
  { name: 'Map', icon: 'map-outline' },
  { name: 'Catalog', icon: 'library-outline' },
  { name: 'Trips', icon: 'car-outline' },
  { name: 'Profile', icon: 'person-outline' },
];
