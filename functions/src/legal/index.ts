import type { Feature } from '../core/feature';
import { serveLegal } from './serveLegal';

export const legal: Feature = { routes: { legal: serveLegal } };
