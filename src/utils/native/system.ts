// Gives Hermes the `crypto.getRandomValues` that uuid needs, so it comes first.
import 'react-native-get-random-values';
import SystemClipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import { AppState, Platform } from 'react-native';
import { getModel, getSystemVersion, getVersion } from 'react-native-device-info';
import { trigger } from 'react-native-haptic-feedback';
import { v4 as uuid } from 'uuid';
import type { AppLifecycle, Clipboard, Device, Ids, Network, TapFeedback } from '../services/system';

export const deviceIds: Ids = { next: () => uuid() };

export const deviceClipboard: Clipboard = { copy: async text => SystemClipboard.setString(text) };

export const deviceFeedback: TapFeedback = {
  give: meaning => trigger(meaning === 'select' ? 'selection' : 'notificationWarning'),
};

export const deviceLifecycle: AppLifecycle = {
  onChange(listener) {
    // iOS can close an app from the switcher while it is only "inactive", so that counts as leaving.
    const subscription = AppState.addEventListener('change', state => listener(state === 'active'));
    return () => subscription.remove();
  },
};

export function deviceNetwork(): Network {
  // Left alone, NetInfo polls a Google address to test the connection.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return { watch: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)) };
}

export function describeDevice(): Device {
  return {
    os: Platform.OS === 'ios' ? 'ios' : 'android',
    osVersion: getSystemVersion(),
    model: getModel(),
    appVersion: getVersion(),
  };
}
