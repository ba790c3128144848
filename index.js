import 'react-native-get-random-values';
import { FIREBASE_API_KEY, FIREBASE_APP_ID, FIREBASE_PROJECT_ID } from '@env';
import { initializeApp } from 'firebase/app';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import { FUNCTIONS_REGION } from './domain/call';
import { openFirebase } from './src/api/firebase';
import { catchUpInBackground } from './src/background/catchUp';
import { createPhoneServices } from './src/services/phone';
import { keychainPersistence } from './src/services/phone/keychainPersistence';

const app = initializeApp({
  apiKey: FIREBASE_API_KEY,
  appId: FIREBASE_APP_ID,
  projectId: FIREBASE_PROJECT_ID,
});
const functionsUrl = `https://${FUNCTIONS_REGION}-${FIREBASE_PROJECT_ID}.cloudfunctions.net`;
const services = createPhoneServices(openFirebase(app, functionsUrl, keychainPersistence));

services.background.runRegularly(timeUp => catchUpInBackground(services, timeUp));
AppRegistry.registerComponent(name, () => () => <App services={services} />);
