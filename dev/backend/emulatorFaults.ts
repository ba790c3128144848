import { appendFileSync, readFileSync, writeFileSync } from 'node:fs';
import { PORT_OFFSET } from '../ports';

/**
 * Two faults of the Firestore emulator, and of no real project. It can fail a commit when it
 * notifies a listener that has just closed. And when a transaction's query has waited too
 * long for a lock, it answers with an error after which the SDK does not try again.
 */
const KNOWN_FAULT = /\b2 UNKNOWN\b|Transaction is invalid or closed/;

/** The time of each, a line to a fault. Several processes add to it. */
const RECORD = `build/emulator-faults-${PORT_OFFSET}.log`;

export function isEmulatorFault(text: string): boolean {
  return KNOWN_FAULT.test(text);
}

export function forgetFaults(): void {
  writeFileSync(RECORD, '');
}

export function noteIfFault(text: string): void {
  if (isEmulatorFault(text)) appendFileSync(RECORD, `${Date.now()}\n`);
}

export function hadFaultBetween(start: number, end: number): boolean {
  const times = readFileSync(RECORD, 'utf8').split('\n').map(Number);
  return times.some(time => time >= start && time <= end);
}
