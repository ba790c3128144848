import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { browserLocalPersistence } from 'firebase/auth';
import { createRoot } from 'react-dom/client';
import { TextInput } from 'react-native';
import { App } from '../../App';
import { catchUpInBackground } from '../../src/background/catchUp';
import type { Services } from '../../src/services/Services';
import { emulatedFirebase } from '../emulatedFirebase';
import { FakePushGateway } from '../FakePushGateway';
import type { Ports } from '../project';
import './boardDrag';
import { background, files, links, network, sharing } from './browserServices';
import { DatePicker } from './DatePicker';
import { reminders } from './reminders';

declare const EMULATOR_PORTS: Ports;

// The bottom sheet calls this, and react-native-web lacks it.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

const services: Services = {
  firebase: emulatedFirebase('127.0.0.1', EMULATOR_PORTS, browserLocalPersistence),
  storage: createAsyncStorage('dealdori'),
  push: new FakePushGateway(),
  network,
  background,
  reminders,
  files,
  sharing,
  links,
  clipboard: { read: () => navigator.clipboard.readText() },
  DatePicker,
};

background.runRegularly(timeUp => catchUpInBackground(services, timeUp));
createRoot(document.getElementById('phone') ?? document.body).render(<App services={services} />);
