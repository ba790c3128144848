/**
 * The Firestore emulator can leave a listener untold of a write that lands just as it starts.
 * So a test goes on only once each listener has answered. That of the tasks starts last.
 */
export function expectListening({ connection, tasks }) {
  expect(connection.leads).toBe('current');
  expect(tasks).not.toEqual([]);
}
