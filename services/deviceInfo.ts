import Constants from 'expo-constants';
import * as Device from 'expo-device';

const known = (...parts: (string | null | undefined)[]) => parts.filter(Boolean).join(' ') || 'unknown';

/** Leaves out the device's own name, which is often its owner's. */
export function deviceInfo(): Record<string, string> {
  return {
    app: known(Constants.expoConfig?.version),
    system: known(Device.osName, Device.osVersion),
    model: known(Device.manufacturer, Device.modelName),
  };
}
