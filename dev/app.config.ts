import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';

const config: ExpoConfig = {
  name: 'Fingerpost',
  slug: 'fingerpost-dev',
  version,
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single', lang: 'en-GB', favicon: '../assets/icon.png' },
};

export default config;
