// Starts a trip and drives a GPX route in place of the phone's own position.
import { Asset } from 'expo-asset';
import { useStore } from 'zustand';

import { parseGpx } from '../../domain/gpx.js';
import { ListRow } from '../../src/components/common/ListRow.js';
import { SectionHeader } from '../../src/components/common/SectionHeader.js';
import { useServices } from '../../src/hooks/useServices.js';
import { openRoute } from '../app/openRoute.js';

const SAMPLE_ROUTE_ASSET = require('../sample-data/austin-to-fredericksburg.gpx');

async function readSampleRoute() {
  const response = await fetch(Asset.fromModule(SAMPLE_ROUTE_ASSET).uri);
  return response.text();
}

export function ReplaySection({ runAction, onStarted }) {
  const { documentPicker, location, travel } = useServices();
  const { fix, fixIndex, fixCount } = useStore(location.replay.store);

  async function readPickedRoute() {
    const file = await documentPicker.pickTextFile({ maxBytes: Infinity });
    return file?.text;
  }

  const replayRoute = (readRoute) =>
    runAction(async () => {
      const gpxText = await readRoute();
      if (gpxText === undefined) return;
      const positions = parseGpx(gpxText).segments.flat();
      await travel.startTrip();
      location.replay.startReplay(positions);
      onStarted();
      openRoute('Driving');
    });

  return (
    <>
      <SectionHeader title="Replay a drive" isMinor />
      <ListRow
        title="Sample route"
        subtitle="Austin to Fredericksburg"
        onPress={() => replayRoute(readSampleRoute)}
      />
      <ListRow title="GPX file" subtitle="Any track or route" onPress={() => replayRoute(readPickedRoute)} />
      {fix && (
        <ListRow
          title="Stop the replay"
          subtitle={`Fix ${fixIndex} of ${fixCount}`}
          onPress={() => runAction(location.replay.stopReplay)}
        />
      )}
    </>
  );
}
