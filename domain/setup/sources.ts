import { FALLBACK_SOURCE } from '../leadFields/schema';
import { sameText } from '../readers/text';
import { SETUP_LIMITS } from './limits';
import { refuseSetup } from './refusal';

export function withSource(sources: readonly string[], name: string): string[] {
  if (sources.some(source => sameText(source, name))) throw refuseSetup('nameTaken');
  if (sources.length >= SETUP_LIMITS.sources)
    throw refuseSetup('tooManySources', { max: SETUP_LIMITS.sources });
  return [...sources.filter(source => source !== FALLBACK_SOURCE), name, FALLBACK_SOURCE];
}

/** A rename that has been made already passes, so that one whose reply was lost can be sent again. */
export function checkSourceRename(sources: readonly string[], from: string, to: string): void {
  if (from === FALLBACK_SOURCE) throw refuseSetup('fallbackSource');
  if (!sources.includes(from)) {
    if (sources.includes(to)) return;
    throw refuseSetup('sourceGone');
  }
  if (sources.some(source => source !== from && sameText(source, to)))
    throw refuseSetup('nameTaken');
}

export function withSourceRenamed(sources: readonly string[], from: string, to: string): string[] {
  checkSourceRename(sources, from, to);
  return sources.map(source => (source === from ? to : source));
}

export function withSourceMerged(sources: readonly string[], from: string, to: string): string[] {
  if (from === to || !sources.includes(to)) throw refuseSetup('sourceGone');
  return withoutSource(sources, from);
}

export function withoutSource(sources: readonly string[], name: string): string[] {
  if (name === FALLBACK_SOURCE) throw refuseSetup('fallbackSource');
  return sources.filter(source => source !== name);
}
