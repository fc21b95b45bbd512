// Preloaded into the Expo CLI. With no interfaces listed, it skips the UDP probe for a LAN address.
require('node:os').networkInterfaces = () => ({});
