// Keeps development code out of the production bundles.

const DEVELOPMENT_PATH_PATTERN = /^\/?(dev|bench|__tests__)\//;

/** @param sourcePaths Relative to the project directory, with or without a leading slash. */
export function assertProductionSources(bundleName, sourcePaths) {
  const developmentPaths = sourcePaths.filter((sourcePath) => DEVELOPMENT_PATH_PATTERN.test(sourcePath));
  if (developmentPaths.length > 0) {
    throw new Error(
      `The ${bundleName} bundle must hold no development file, found ${developmentPaths.join(', ')}`,
    );
  }
}
