import '@expo/metro-runtime';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { registerApp, type AppDependencies } from '@/registerApp';
import { subscribeToConnectivity } from '@/services/api/connectivity';

import { subscribeToBrowserConnectivity } from './browserConnectivity';

/* eslint-disable @typescript-eslint/no-require-imports -- Each platform crashes when it evaluates the other's adapters. */

function getApiUrl(hostname: string): string {
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;
}

function createBrowserDependencies(): AppDependencies {
  return {
    adapters: require('./adapters/browserAdapters').browserAdapters,
    apiUrl: getApiUrl(window.location.hostname),
    subscribeToConnectivity: subscribeToBrowserConnectivity,
  };
}

function createPhoneDependencies(): AppDependencies {
  return {
    adapters: require('@/adapters/deviceAdapters').deviceAdapters,
    // The API runs on the computer that serves the bundle.
    apiUrl: getApiUrl(new URL(`http://${Constants.expoConfig?.hostUri}`).hostname),
    subscribeToConnectivity,
  };
}

registerApp(Platform.OS === 'web' ? createBrowserDependencies() : createPhoneDependencies());
