export function createHistoryFunctions() {
  return {};
}
