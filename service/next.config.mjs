// Not TypeScript, because Next would then load its compiler at every production start.

/** @type {import('next').NextConfig} */
const config = {
  // Equals BASE_PATH in src/lib/basePath.ts.
  basePath: '/admin',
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
    // The largest import file, plus its form fields. src/backOfficeHooks.ts limits all other requests.
    serverActions: { bodySizeLimit: '21mb' },
  },
};

export default config;
