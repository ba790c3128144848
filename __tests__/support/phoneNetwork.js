const { StreamingRequest } = require('../../dev/StreamingRequest');

global.XMLHttpRequest = StreamingRequest;

// The emulators close a connection that is idle for five seconds. A test that was busy
// meanwhile would reuse it before noticing, so each request gets a connection of its own.
const pooledFetch = global.fetch;

global.fetch = (address, options = {}) => {
  const headers = new Headers(options.headers);
  headers.set('connection', 'close');
  return pooledFetch(address, { ...options, headers });
};
