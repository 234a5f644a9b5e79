// What someone should know before going to a marker.
import { Banner } from '../feedback/Banner.js';

const STATUS_MESSAGES = {
  hidden: 'This marker is hidden from the public map.',
  missing: 'This marker has been reported missing, so you may not find it here.',
  removed: 'This marker has been removed from this location.',
};

export function MarkerNotices({ marker, isOffline }) {
  return (
    <>
      {isOffline && (
        <Banner
          icon="cloud-offline-outline"
          message="No connection. This is the copy stored on this phone."
        />
      )}
      {marker.status !== 'active' && (
        <Banner icon="eye-off-outline" message={STATUS_MESSAGES[marker.status]} />
      )}
      {marker.isPrivateProperty && (
        <Banner
          icon="hand-left-outline"
          color="warning"
          title="Private property"
          message="View it from the public road, or ask the owner first."
        />
      )}
      {marker.category === 'hot_spring' && (
        <Banner
          icon="warning-outline"
          color="warning"
          title="Hot springs can scald"
          message="A listing here doesn’t mean that the water is safe or open to the public."
        />
      )}
    </>
  );
}
