import { randomUUID } from 'node:crypto';
import { deleteApp } from 'firebase/app';
import { getReactNativePersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { setLogLevel, terminate } from 'firebase/firestore';
import { emulatedFirebase } from '../../dev/emulatedFirebase';
import { MemoryStorage } from '../../dev/MemoryStorage';
import { LOOPBACK } from '../../dev/ports';
import { SAMPLE_PASSWORD } from '../../dev/sample/people';
import { eventually } from './eventually';
import { Line } from './Line';

// firestoreLog.js reads its errors.
setLogLevel('error');

const phones = [];
afterEach(() => Promise.all(phones.splice(0).map(phone => phone.discard())));

/** What a phone keeps while the app comes and goes: its storage, its keychain and its connection. */
export class Phone {
  name = randomUUID();
  storage = new MemoryStorage();
  keychain = new Map();
  line = new Line();
  isOnline = true;
  networkListeners = new Set();
  firebase;

  network = {
    watch: listener => {
      this.networkListeners.add(listener);
      listener(this.isOnline);
      return () => this.networkListeners.delete(listener);
    },
  };

  /** Switches the phone on, signs the member in if there is one, and starts the app. */
  async setUp(member) {
    phones.push(this);
    await this.line.open();
    this.openFirebase();
    if (member) await this.signIn(member);
    await this.start();
    return this;
  }

  openFirebase() {
    const persistence = getReactNativePersistence({
      getItem: async key => this.keychain.get(key) ?? null,
      setItem: async (key, value) => this.keychain.set(key, value),
      removeItem: async key => this.keychain.delete(key),
    });
    this.firebase ??= emulatedFirebase(LOOPBACK, this.line.ports, persistence, this.name);
  }

  /** The first try can meet a connection that the line has just dropped. */
  signIn(member) {
    return eventually(() =>
      signInWithEmailAndPassword(this.firebase.auth, member.email, SAMPLE_PASSWORD),
    );
  }

  async start() {
    this.openFirebase();
  }

  async quit() {
    const { firebase } = this;
    this.firebase = undefined;
    if (!firebase) return;
    await terminate(firebase.db);
    await deleteApp(firebase.auth.app);
  }

  async restart() {
    await this.quit();
    await this.start();
  }

  /** Airplane mode. */
  goOffline() {
    this.line.cut();
    this.tellNetwork(false);
  }

  goOnline() {
    this.line.mend();
    this.tellNetwork(true);
  }

  tellNetwork(isOnline) {
    this.isOnline = isOnline;
    this.networkListeners.forEach(listener => listener(isOnline));
  }

  async discard() {
    await this.quit();
    this.line.close();
  }
}
