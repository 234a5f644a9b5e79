// Explains how a plan made from stops differs from the road.
import { Banner } from '../feedback/Banner.js';

export function StraightLineNotice() {
  return (
    <Banner
      icon="analytics-outline"
      message="Legs are straight lines between stops, not roads. For the exact road, import a GPX route."
    />
  );
}
