const { noteIfFault } = require('../../dev/backend/emulatorFaults');

// Firestore logs each dropped connection, and tests drop them on purpose. Only the emulator's faults are of interest.
const { error } = console;
console.error = (...parts) => {
  if (String(parts[0]).includes('@firebase/firestore')) noteIfFault(parts.join(' '));
  else error(...parts);
};
