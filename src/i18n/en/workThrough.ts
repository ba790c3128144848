export const workThrough = {};
