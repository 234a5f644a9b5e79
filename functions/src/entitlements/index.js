export function createEntitlementFunctions() {
  return {};
}
