export function createGeographyFunctions() {
  return {};
}
