import { printAsync } from 'expo-print';

export const printPage = (html) =>
  printAsync({ html }).catch((error) => {
    // iOS reports a print sheet that was merely closed as a failure.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
