import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

import resolveConfig from '../app.config';
import { expo as config } from '../app.json';

const EXAMPLE_VARIABLES = parseEnv(readFileSync(path.join(__dirname, '../.env.example'), 'utf8'));

function resolveWithEnvironment(environment) {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'production', ...environment });
  return resolveConfig({ config });
}

afterEach(() => jest.restoreAllMocks());

describe('app.config.js', () => {
  it('accepts a production build that has every variable', () => {
    expect(() => resolveWithEnvironment(EXAMPLE_VARIABLES)).not.toThrow();
  });

  it.each(Object.keys(EXAMPLE_VARIABLES))('refuses a production build without %s', (name) => {
    expect(() => resolveWithEnvironment({ ...EXAMPLE_VARIABLES, [name]: '' })).toThrow(name);
  });

  it.each(['http://api.dayleaf.example', 'api.dayleaf.example'])(
    'refuses the API URL %s',
    (url) => {
      const environment = { ...EXAMPLE_VARIABLES, EXPO_PUBLIC_API_URL: url };

      expect(() => resolveWithEnvironment(environment)).toThrow('not an https URL');
    },
  );

  it('requires no variable for a development build', () => {
    expect(() => resolveWithEnvironment({ NODE_ENV: 'development' })).not.toThrow();
  });

  it('adds the plugin that moves debug information out of iOS bytecode', () => {
    const { plugins } = resolveWithEnvironment(EXAMPLE_VARIABLES);

    expect(plugins).toEqual([...config.plugins, './plugins/with-ios-source-map']);
  });
});
