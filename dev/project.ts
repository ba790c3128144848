export const PROJECT_ID = 'demo-dealdori';

export const DEFAULT_PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  hub: 4400,
  logging: 4500,
  firestoreSocket: 9150,
  eventarc: 9299,
  tasks: 9499,
  metro: 8081,
  preview: 5173,
  smtp: 2525,
  standIns: 8025,
};

export type Ports = typeof DEFAULT_PORTS;
