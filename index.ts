import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createRuntime } from '@/lib/runtime/createRuntime';
import { createServices, registerBackgroundTasks } from '@/services/android/createServices';

import { RootApp } from './RootApp';

// Android also runs this file without an activity, so none of it may wait for the first render.
const services = createServices();
const runtime = createRuntime(services);
registerBackgroundTasks(services);

registerRootComponent(() => createElement(RootApp, { services, runtime }));
