export const leadForm = {};
