import { SECOND } from '../../domain/time';
import type { Watch } from '../api/records';
import type { AppStore, RootState } from '../store/rootReducer';

const LONGEST_WAIT = 60 * SECOND;

/** How long to wait after `failures` failures in a row. */
export function backOff(failures: number): number {
  return Math.min(2 ** (failures - 1) * SECOND, LONGEST_WAIT);
}

/** Background work that ends together: closing a scope stops every listener and inner scope in it. */
export class Scope {
  private readonly stops = new Set<() => void>();
  private open = true;

  constructor(private readonly onFailure: (error: unknown) => void) {}

  isOpen(): boolean {
    return this.open;
  }

  close = (): void => {
    this.open = false;
    this.stops.forEach(stop => stop());
    this.stops.clear();
  };

  /** Work that a closed scope left in flight may fail; nobody is waiting for it. */
  fail = (error: unknown): void => {
    if (this.open) this.onFailure(error);
  };

  onClose(stop: () => void): void {
    if (this.open) this.stops.add(stop);
    else stop();
  }

  watch<T>(watch: Watch<T>, next: (value: T) => void): void {
    if (this.open) this.onClose(watch({ next, error: this.fail }));
  }

  /** The same, and resolves once the first value has been handled. */
  firstOf<T>(watch: Watch<T>, next: (value: T) => void): Promise<void> {
    return new Promise(resolve =>
      this.watch(watch, value => {
        next(value);
        resolve();
      }),
    );
  }

  /** Runs `work` after a delay, unless the scope has closed by then. */
  after(delay: number, work: () => void): void {
    const cancel = () => clearTimeout(timer);
    const timer = setTimeout(() => {
      this.stops.delete(cancel);
      work();
    }, delay);
    this.onClose(cancel);
  }

  /** Resolves after a delay, or as soon as the scope closes. */
  pause(delay: number): Promise<void> {
    const pausing = this.inner();
    pausing.after(delay, pausing.close);
    return new Promise(resolve => pausing.onClose(resolve));
  }

  inner(onFailure = this.fail): Scope {
    const scope = new Scope(onFailure);
    this.onClose(scope.close);
    scope.onClose(() => this.stops.delete(scope.close));
    return scope;
  }

  /** Runs `work` in an inner scope, and afresh whenever the selected value changes. */
  track<T extends string | boolean | null>(
    store: AppStore,
    select: (state: RootState) => T,
    work: (scope: Scope, value: T) => void,
  ): void {
    let current: { value: T; scope: Scope } | undefined;
    const check = () => {
      const value = select(store.getState());
      if (!this.open || current?.value === value) return;
      current?.scope.close();
      current = { value, scope: this.inner() };
      work(current.scope, value);
    };
    this.onClose(store.subscribe(check));
    check();
  }

  /** Runs `work` in an inner scope, and afresh, after a growing wait, each time it fails. */
  keepTrying(
    work: (scope: Scope) => void,
    onFailure: (error: unknown) => void,
    failures = 0,
  ): void {
    const startedAt = Date.now();
    const scope = this.inner(error => {
      scope.close();
      onFailure(error);
      const hadRecovered = Date.now() - startedAt > LONGEST_WAIT;
      const inARow = hadRecovered ? 1 : failures + 1;
      this.after(backOff(inARow), () => this.keepTrying(work, onFailure, inARow));
    });
    work(scope);
  }
}
