export const portals = {};
