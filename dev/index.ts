import '@lotmark/mobile/src/services/configuration/configure-zod';

import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { createBrowserServices } from './app/browser-services';
import { DevApp } from './app/dev-app';
import { isWideWindow, PhoneFrame } from './app/phone-frame';
import { createPhoneServices } from './app/phone-services';

function createRootElement(): ReactElement {
  if (Platform.OS !== 'web') return createElement(DevApp, { servicesPromise: createPhoneServices() });
  if (isWideWindow()) return createElement(PhoneFrame);
  return createElement(DevApp, { servicesPromise: createBrowserServices() });
}

const rootElement = createRootElement();

registerRootComponent(() => rootElement);
