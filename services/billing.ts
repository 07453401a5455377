import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import type { Billing } from './billingContract';
import { billingModeSchema, createLocalBilling } from './billingLocal';
import { isOnline } from './network';

// A phone release build must not give the unlock away, unless it is configured to.
const usualMode = Platform.OS === 'web' || __DEV__ ? 'inactive' : 'error';

/** A store release puts the store's own billing here. See docs/unlock.md. */
export const billing: Billing = createLocalBilling({
  mode: billingModeSchema.parse(process.env.EXPO_PUBLIC_BILLING || usualMode),
  storage: AsyncStorage,
  isOnline,
});
