import { requireOptionalNativeModule } from 'expo';
import { createBillingService } from './createBillingService';

// A build for the emulators buys from the simulated store. A release holds none of that code.
export const billingService = createBillingService(
  process.env.EXPO_PUBLIC_EMULATOR_HOST
    ? require('./simulatedStore').simulatedStore
    : requireOptionalNativeModule('ZiyaBilling'),
);
