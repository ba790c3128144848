const { noteIfFault } = require('../../dev/backend/emulatorFaults');

const { error } = console;
console.error = (...parts) => {
  const text = parts.map(String).join(' ');
  noteIfFault(text);
  // Firestore logs each dropped connection, and tests drop them on purpose.
  if (!text.includes('@firebase/firestore:')) error(...parts);
};
