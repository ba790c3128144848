import { reportError } from '../utils/reportError';
import type { Storage } from './Services';

const KEY = 'phone/answeredTaps';
const MARKS_KEPT = 100;

/**
 * Remembers which notifications were tapped. The tap that starts the app is reported
 * in two ways, and again whenever Android brings the app back after killing it.
 */
export class TapLog {
  private reading?: Promise<string[]>;

  constructor(private readonly storage: Storage) {}

  /** True only the first time that it is given a mark. */
  async isNew(mark: string): Promise<boolean> {
    const marks = await (this.reading ??= this.read());
    if (marks.includes(mark)) return false;
    marks.push(mark);
    await this.storage.setMany({ [KEY]: marks.slice(-MARKS_KEPT).join(' ') }).catch(reportError);
    return true;
  }

  private async read(): Promise<string[]> {
    const stored = await this.storage.getMany([KEY]).catch(reportError);
    return stored?.[KEY]?.split(' ') ?? [];
  }
}
