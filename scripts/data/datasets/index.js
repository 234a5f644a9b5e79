// Every dataset of places. A dataset is `{ id, sourceId, readRecords(files) }`, and a record has:
//   key, title, category, text, textType, lat, lng   always; `key` is unique and stable within the dataset
//   region, locality, areaName, sourceId, sourceUrl, photos, status, isPrivateProperty   where known
//   subjectType       `place` (the default), `sign` for a physical marker, `settlement` or `territory`
//   registerNumber    the National Register listing that the record is about
//   rejectionReason   set when the reader leaves the row out
import { atlas } from './atlas.js';
import { blmSites } from './blmSites.js';
import { gnisHistories } from './gnisHistories.js';
import { michiganMarkers } from './michiganMarkers.js';
import { nationalRegister } from './nationalRegister.js';
import { networkToFreedom } from './networkToFreedom.js';
import { northCarolinaMarkers } from './northCarolinaMarkers.js';
import { npsParks } from './npsParks.js';
import { npsPlaces } from './npsPlaces.js';
import { npsPointsOfInterest, npsVisitorSites } from './npsSites.js';
import { openPlaques } from './openPlaques.js';
import { pennsylvaniaMarkers } from './pennsylvaniaMarkers.js';
import { texasMarkers } from './texasMarkers.js';
import { thermalSprings } from './thermalSprings.js';
import { usfsSites } from './usfsSites.js';
import { virginiaMarkers } from './virginiaMarkers.js';

// A merged entry takes its id from the earliest dataset. Add new datasets at the end, or ids will change.
const DATASETS = [
  nationalRegister,
  npsParks,
  npsPlaces,
  thermalSprings,
  atlas,
  networkToFreedom,
  gnisHistories,
  openPlaques,
  blmSites,
  usfsSites,
  npsVisitorSites,
  npsPointsOfInterest,
  texasMarkers,
  virginiaMarkers,
  northCarolinaMarkers,
  michiganMarkers,
  pennsylvaniaMarkers,
];

export function selectDatasets(excludedSources) {
  return DATASETS.filter(({ sourceId }) => !excludedSources.some(({ id }) => id === sourceId));
}
