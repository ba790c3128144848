import { FUNCTIONS_REGION } from '../domain/call';
import { DEFAULT_PORTS, PROJECT_ID, type Ports } from './project';

/** Set PORT_OFFSET to a multiple of 1000 to run a second backend beside the first. */
export const PORT_OFFSET = Number(process.env.PORT_OFFSET ?? 0);

export const ports = Object.fromEntries(
  Object.entries(DEFAULT_PORTS).map(([name, port]) => [name, port + PORT_OFFSET]),
) as Ports;

export const LOOPBACK = '127.0.0.1';

export const urls = {
  preview: `http://localhost:${ports.preview}`,
  functions: `http://${LOOPBACK}:${ports.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`,
  firestore: `http://${LOOPBACK}:${ports.firestore}`,
  auth: `http://${LOOPBACK}:${ports.auth}`,
  standIns: `http://${LOOPBACK}:${ports.standIns}`,
};
