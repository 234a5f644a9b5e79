// Here and the native land entry.
import { buildSampleData } from '../../sample-data/index.js';

const { nativeLands } = buildSampleData();
const OVERLAPPING_NAMES = [
  'Tonkawa',
  'Comanche',
  'Lipan Apache',
  'Kiowa',
  'Caddo',
  'Karankawa',
  'Coahuiltecan',
  'Wichita and Affiliated Tribes (Wichita, Keechi, Waco and Tawakonie), Oklahoma',
];

export const scenarios = [
  { screen: 'here', state: 'default', hasNarrowVariant: true },
  { screen: 'here', state: 'loading', serverFault: 'hanging' },
  { screen: 'here', state: 'not-asked', permission: 'undetermined' },
  { screen: 'here', state: 'denied', permission: 'denied', hasNarrowVariant: true },
  { screen: 'here', state: 'blocked', permission: 'blocked' },
  { screen: 'here', state: 'no-fix', position: null },
  { screen: 'here', state: 'approximate', standIns: { location: { isApproximate: true } } },
  { screen: 'here', state: 'no-territory', position: { lat: 39.4, lng: -116.6 } },
  { screen: 'here', state: 'error', isOffline: true },
  {
    screen: 'here',
    state: 'offline',
    async run(app) {
      await app.waitForText('Texas State Capitol');
      await app.setOffline(true);
    },
  },
  {
    screen: 'here',
    state: 'eight-territories',
    prepare: (app) =>
      app.callServices(
        (services, lands) => {
          services.nativeLands.findNativeLands = async () => lands;
        },
        OVERLAPPING_NAMES.map((name) => ({ id: nativeLands[0].id, type: nativeLands[0].type, name })),
      ),
  },
  { screen: 'native-land', state: 'default', route: ['NativeLand', { nativeLandId: nativeLands[0].id }] },
];
