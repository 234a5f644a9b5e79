export function createCollectionFunctions() {
  return {};
}
