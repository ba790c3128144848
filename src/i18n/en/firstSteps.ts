export const firstSteps = {};
