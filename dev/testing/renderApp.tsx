import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '@/contexts/AppProviders';

import type { FakePhone } from '../FakePhone';
import { startPhone, type PhoneSetup } from '../phoneSetup';
import { advanceTime } from './userEvents';

/** Mounts the real routes at `url` on a phone that is already running. It enables fake timers. */
export async function renderAppOnPhone(phone: FakePhone, url: string) {
  const { services, runtime } = phone.app;
  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <AppProviders services={services} runtime={runtime}>
        {children}
      </AppProviders>
    ),
  });
  // Lets the screens load their history and queries.
  await advanceTime(0);
}

/** Starts a phone with `setup` and opens the app at `url`. Wrap later phone calls in `act`. */
export async function renderApp(url: string, setup: PhoneSetup = {}) {
  const phone = await startPhone({ ...setup, device: { isAppOpen: true, ...setup.device } });
  await renderAppOnPhone(phone, url);
  return phone;
}
