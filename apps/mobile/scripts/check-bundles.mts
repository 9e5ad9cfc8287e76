// Fails if a production bundle is missing or contains development or test code.
import { globSync, readFileSync, statSync } from 'node:fs';

const NON_PRODUCTION_SOURCE = /(^|\/)(dev|test|e2e)\/|\.test\.tsx?$/;

for (const platform of ['ios', 'android']) {
  const [bundlePath] = globSync(`dist/_expo/static/js/${platform}/*.hbc`);
  if (bundlePath === undefined) throw new Error(`no Hermes bundle for platform=${platform}`);

  const sourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  const ownSources = sourceMap.sources.filter((source) => !source.includes('node_modules/'));
  const forbiddenSources = ownSources.filter((source) => NON_PRODUCTION_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`the ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  const megabytes = (statSync(bundlePath).size / 1e6).toFixed(2);
  console.log(
    `${platform}: ${megabytes} MB, ${ownSources.length} app modules, none from dev/ or test/`,
  );
}
