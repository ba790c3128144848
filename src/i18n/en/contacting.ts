export const contacting = {};
