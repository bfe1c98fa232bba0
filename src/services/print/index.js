import { printAsync } from 'expo-print';

// In points. A phone lays out on US Letter whatever the page's CSS says, and iOS takes its margins from here.
const A4 = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 40, left: 40 } };

export const printPage = (html) =>
  printAsync({ html, ...A4 }).catch((error) => {
    // iOS reports a print sheet that was merely closed as a failure.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
