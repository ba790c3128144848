export const webForm = {};
