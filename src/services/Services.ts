import type { ComponentType } from 'react';
import type { PushGateway } from '../../domain/alerts/PushGateway';
import type { Firebase } from '../api/firebase';
import type { Reminders } from './Reminders';

export interface Storage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all of the entries or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface Network {
  /** Reports the present state, then each change. Returns a function that stops it. */
  watch(listener: (isOnline: boolean) => void): () => void;
}

export interface PickedFile {
  name: string;
  /** In bytes, known before the file is read. */
  size: number;
  read(): Promise<Uint8Array>;
}

export interface Files {
  /** Opens the system picker. Null if the member closes it. */
  pick(): Promise<PickedFile | null>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** The system share sheet. */
export interface Sharing {
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface Links {
  /** Rejects if no app on the phone opens the address. */
  open(url: string): Promise<void>;
  /** Calls back each time the member comes back from another app. Returns a function that stops it. */
  onReturn(listener: () => void): () => void;
}

export interface DatePickerProps {
  title: string;
  mode: 'date' | 'time' | 'datetime';
  initial: Date;
  onPick(date: Date): void;
  onCancel(): void;
}

/** Everything the app reaches outside its own code. An entry point builds it. */
export interface Services {
  firebase: Firebase;
  storage: Storage;
  network: Network;
  reminders: Reminders;
  /** Absent until a push provider is chosen. */
  push?: PushGateway;
  files: Files;
  sharing: Sharing;
  links: Links;
  /** Open for as long as it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
}
