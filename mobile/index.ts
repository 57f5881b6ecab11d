import './src/services/configuration/configure-zod';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/app';
import { ConfigurationErrorApp } from './src/configuration-error-app';
import { readConfiguration } from './src/services/configuration/read-configuration';
import { createAppServices } from './src/services/create-app-services';

const result = readConfiguration();

const rootElement = result.success
  ? createElement(App, { services: createAppServices(result.configuration) })
  : createElement(ConfigurationErrorApp, { missingSettings: result.missingSettings });

registerRootComponent(() => rootElement);
