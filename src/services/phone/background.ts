import { AppRegistry, AppState, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { reportError } from '../../utils/reportError';
import type { Background } from '../Services';

/** The least that either system accepts. */
const INTERVAL_MINUTES = 15;

// MainActivity starts and ends this task, which keeps timers running while the app is not in front.
AppRegistry.registerHeadlessTask('KeepTimersRunning', () => () => new Promise(() => {}));

const isInFront = () => AppState.currentState === 'active';

function onceInFront(work: () => void) {
  const subscription = AppState.addEventListener('change', state => {
    if (state !== 'active') return;
    subscription.remove();
    work();
  });
}

export const background: Background = {
  isInFront,

  runRegularly(task) {
    let running = new AbortController();

    async function run(taskId: string) {
      running = new AbortController();
      await task(running.signal).catch(reportError);
      BackgroundFetch.finish(taskId);
    }

    function cutShort(taskId: string) {
      running.abort();
      BackgroundFetch.finish(taskId);
    }

    // Android comes this way once the app has been closed.
    BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
      timeout ? cutShort(taskId) : run(taskId),
    );
    const settings = {
      minimumFetchInterval: INTERVAL_MINUTES,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    };
    const schedule = () => BackgroundFetch.configure(settings, run, cutShort).catch(reportError);
    // On Android, scheduling ends the job under way, which may be the one that has just started the app.
    if (Platform.OS === 'android' && !isInFront()) onceInFront(schedule);
    else schedule();
  },
};
