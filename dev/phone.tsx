import 'react-native-get-random-values';
import { AppRegistry, NativeModules } from 'react-native';
import { App } from '../App';
import { name } from '../app.json';
import { catchUpInBackground } from '../src/background/catchUp';
import { createPhoneServices } from '../src/services/phone';
import { keychainPersistence } from '../src/services/phone/keychainPersistence';
import { emulatedFirebase } from './emulatedFirebase';
import { FakePushGateway } from './FakePushGateway';
import { DEFAULT_PORTS } from './project';

// The entry of debug builds. The emulators are on the computer that served this bundle.
const { hostname } = new URL(NativeModules.SourceCode.getConstants().scriptURL);

const services = {
  ...createPhoneServices(emulatedFirebase(hostname, DEFAULT_PORTS, keychainPersistence)),
  push: new FakePushGateway(),
};

services.background.runRegularly(timeUp => catchUpInBackground(services, timeUp));
AppRegistry.registerComponent(name, () => () => <App services={services} />);
