export function createContributionFunctions() {
  return {};
}
