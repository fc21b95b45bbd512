/** The app's nine sections, in the order of Home's tiles. */
export const SECTIONS = [
  { key: 'fare', href: '/fare', icon: 'boom-gate', tone: 'accent' },
  { key: 'restAreas', href: '/rest-areas', icon: 'coffee', tone: 'info' },
  { key: 'map', href: '/map', icon: 'map', tone: 'success' },
  { key: 'complaints', href: '/complaints', icon: 'message-alert', tone: 'accent' },
  { key: 'live', href: '/live', icon: 'access-point', tone: 'danger' },
  { key: 'news', href: '/news', icon: 'newspaper-variant', tone: 'info' },
  { key: 'callCentre', href: '/call-centre', icon: 'phone', tone: 'success' },
  { key: 'relatedApps', href: '/related-apps', icon: 'apps', tone: 'accent' },
  { key: 'weather', href: '/weather', icon: 'weather-partly-rainy', tone: 'info' },
] as const;
