import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { use, type ReactElement } from 'react';

import { DevApp } from './panel/DevApp';
import { loadPersistentPhone } from './persistentPhone';
import { resetPhone } from './phoneSetup';
import { playSampleDay } from './playSampleDay';

const phonePromise = loadPersistentPhone();

// The browser tests, and a developer in the console, drive the phone through this object.
void phonePromise.then((phone) =>
  Object.assign(globalThis, { voltnapDev: { phone, resetPhone, playSampleDay } }),
);

function DevRoot(): ReactElement {
  return <DevApp phone={use(phonePromise)} />;
}

registerRootComponent(DevRoot);
