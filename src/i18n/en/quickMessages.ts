export const quickMessages = {};
