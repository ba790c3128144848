import type { Upgrades } from './Upgrades';

export const AUTOMATION_UPGRADES: Upgrades = {};
