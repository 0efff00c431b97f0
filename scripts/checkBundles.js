// Fails if a production bundle in dist/ holds a module that exists only for development.
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const DEVELOPMENT_MODULE =
  /^\/?(dev|test|bench)\/|^\/?src\/.*__tests__|node_modules\/(sql\.js|maplibre-gl)\//;
const PRODUCTION_MODULE = /src\/adapters\/native\/createNativeAdapters\.ts$/;

for (const platform of ['ios', 'android']) {
  const bundleDirectory = path.join('dist', '_expo', 'static', 'js', platform);
  const modulePaths = readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources,
    );

  const developmentPaths = modulePaths.filter((modulePath) => DEVELOPMENT_MODULE.test(modulePath));
  if (developmentPaths.length > 0) {
    throw new Error(
      `The ${platform} bundle holds development modules: ${developmentPaths.join(', ')}`,
    );
  }
  if (!modulePaths.some((modulePath) => PRODUCTION_MODULE.test(modulePath))) {
    throw new Error(`The ${platform} bundle has no module that matches ${PRODUCTION_MODULE}`);
  }
  console.log(`${platform}: ${modulePaths.length} modules, none for development`);
}
