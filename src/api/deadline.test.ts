import { initializeApp } from 'firebase/app';
import { getFunctions } from 'firebase/functions';
import { MINUTE, SECOND } from '../../domain/time';
import { callServer } from './callServer';
import { DEADLINE, watchWithDeadline } from './deadline';
import { failureOf } from './failure';

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('a call that takes minutes', () => {
  const functions = getFunctions(initializeApp({ projectId: 'demo-test' }));

  /** `delays` says how long the server takes over each call, by name. It never answers the others. */
  function callWith(delays) {
    jest.spyOn(global, 'fetch').mockImplementation((_, { body }) => {
      const delay = delays[JSON.parse(body).data.name];
      const reply = { status: 200, json: async () => ({ result: 'done' }) };
      return new Promise(resolve => delay && setTimeout(resolve, delay, reply));
    });
    const settled = jest.fn();
    const firebase = { auth: {}, functions, functionsUrl: 'http://functions.invalid' };
    callServer(firebase, { group: 'any', name: 'slow' }, {}).catch(failureOf).then(settled);
    return settled;
  }

  test('is waited for while the server answers', async () => {
    const settled = callWith({ slow: 3 * MINUTE, readServerTime: SECOND });

    await jest.advanceTimersByTimeAsync(3 * MINUTE + SECOND);

    expect(settled).toHaveBeenCalledWith('done');
  });

  test('is given up in half a minute if nothing comes back', async () => {
    const settled = callWith({});

    await jest.advanceTimersByTimeAsync(31 * SECOND);

    expect(settled).toHaveBeenCalledWith({ kind: 'unreachable' });
  });
});

test.each([
  [SECOND, ['answer']],
  [DEADLINE + SECOND, ['unreachable', 'answer']],
])('a listener that is answered after %i ms reports %j', (delay, expected) => {
  const heard = [];
  const watch = ({ next }) => {
    setTimeout(next, delay, 'answer');
    return () => {};
  };
  watchWithDeadline(watch)({
    next: value => heard.push(value),
    error: error => heard.push(failureOf(error).kind),
  });

  jest.advanceTimersByTime(MINUTE);

  expect(heard).toEqual(expected);
});
