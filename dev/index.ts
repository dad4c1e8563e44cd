import '@expo/metro-runtime';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { registerApp, type AppDependencies } from '@/registerApp';
import { subscribeToConnectivity } from '@/services/api/connectivity';

import { createFakePaymentGateway, promptWithAlert } from './adapters/fakePaymentGateway';
import { subscribeToBrowserConnectivity } from './browserConnectivity';
import { simulateFontScale } from './browserFontScale';

/* eslint-disable @typescript-eslint/no-require-imports -- Each platform crashes when it evaluates the other's adapters. */

const API_PORT = process.env.EXPO_PUBLIC_API_PORT;

function createBrowserDependencies(): AppDependencies {
  // Playwright sets this, because Metro's cache keeps the port of an earlier export.
  const apiPort = localStorage.getItem('dulang.apiPort') ?? API_PORT;
  const fontScale = localStorage.getItem('dulang.fontScale');
  if (fontScale) simulateFontScale(Number(fontScale));
  return {
    adapters: require('./adapters/browserAdapters').browserAdapters,
    apiUrl: `http://${window.location.hostname}:${apiPort}`,
    subscribeToConnectivity: subscribeToBrowserConnectivity,
  };
}

function createPhoneDependencies(): AppDependencies {
  // The API runs on the computer that serves the bundle.
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  return {
    adapters: {
      ...require('@/adapters/deviceAdapters').deviceAdapters,
      paymentGateway: createFakePaymentGateway(promptWithAlert),
    },
    apiUrl: `http://${hostname}:${API_PORT}`,
    subscribeToConnectivity,
  };
}

registerApp(Platform.OS === 'web' ? createBrowserDependencies() : createPhoneDependencies());
