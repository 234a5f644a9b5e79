// The `region` and `locality` of a marker at a position.
import { loadGeography } from '../geography/geography.js';

export async function findLocality(position) {
  const { region, name } = (await loadGeography()).findNearestCity(position);
  return { region, locality: name };
}
