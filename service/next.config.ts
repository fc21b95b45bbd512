import type { NextConfig } from 'next';
import { BASE_PATH } from './src/lib/basePath';

const config: NextConfig = {
  basePath: BASE_PATH,
  poweredByHeader: false,
  devIndicators: false,
  agentRules: false,
  // Nothing uses the image optimizer, so its endpoint stays off.
  images: { unoptimized: true },
  // `npm run typecheck` checks the types.
  typescript: { ignoreBuildErrors: true },
  // Action arguments include passwords.
  logging: { serverFunctions: false },
  experimental: {
    agentUpgrade: false,
    // The largest import file, plus its form fields.
    serverActions: { bodySizeLimit: '21mb' },
  },
};

export default config;
