// Loaded first by everything that runs tests, so that they can run beside `npm run dev`.
process.env.PORT_OFFSET ??= '10000';
