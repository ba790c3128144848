export const people = {
  note: 'Note',
};
