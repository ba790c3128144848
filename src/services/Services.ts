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
  /**
   * Reports the present state, then each change. `hasSwitched` tells of a move to
   * another network, as from Wi-Fi to mobile data. Returns a function that stops it.
   */
  watch(listener: (isOnline: boolean, hasSwitched?: boolean) => void): () => void;
}

export interface Background {
  isInFront(): boolean;
  /** Has the phone run the task now and then, also while the app is closed. Call it as the bundle loads. */
  runRegularly(task: (timeUp: AbortSignal) => Promise<void>): void;
}

export interface PickedFile {
  name: string;
  /** In bytes. 0 where it is not known before the file is read. */
  size: number;
  read(): Promise<Uint8Array>;
}

export interface Files {
  /** Opens the system picker, for a file of any type. Null if the member closes it. */
  pick(): Promise<PickedFile | null>;
  /**
   * Reports each file that another app opens with this one, the one that started
   * it included. Returns a function that stops it.
   */
  onOpened(listener: (uri: string) => void): () => void;
  /** The file that `onOpened` reported. */
  at(uri: string): PickedFile;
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
  /** Opens the system picker, then the share sheet. Gives the file's name, or null if either was closed. */
  sharePickedFile(): Promise<string | null>;
  /** Removes the copies that were made for the share sheet. */
  removeCopies(): Promise<void>;
}

export interface Links {
  /** False if the member cancels the iPhone's call prompt. Rejects if no app opens the address. */
  open(url: string): Promise<boolean>;
  /** Calls back each time the member comes back from another app. Returns a function that stops it. */
  onReturn(listener: () => void): () => void;
}

export interface Clipboard {
  /** Empty if it holds no text. */
  read(): Promise<string>;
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
  background: Background;
  reminders: Reminders;
  /** Absent until a push provider is chosen. */
  push?: PushGateway;
  files: Files;
  sharing: Sharing;
  links: Links;
  clipboard: Clipboard;
  /** Open for as long as it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
}
