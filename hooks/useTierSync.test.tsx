import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { RuntimeContext } from '@/contexts/RuntimeContext';
import { ServicesContext } from '@/contexts/ServicesContext';
import type { FakePhone } from '@/dev/FakePhone';
import { startPhone, type PhoneSetup } from '@/dev/phoneSetup';
import { createPlace, getAppState, getComponents, getDevice } from '@/dev/testing/phoneHelpers';
import type { Tier } from '@/types/settings';

import { useTierSync } from './useTierSync';

async function startTierSync(setup: PhoneSetup): Promise<FakePhone> {
  const phone = await startPhone(setup);
  renderHook(useTierSync, {
    wrapper: ({ children }) => (
      <ServicesContext value={phone.app.services}>
        <RuntimeContext value={phone.app.runtime}>{children}</RuntimeContext>
      </ServicesContext>
    ),
  });
  await act(() => phone.waitUntilIdle());
  return phone;
}

async function resumeApp(): Promise<void> {
  const listener = jest.mocked(AppState.addEventListener).mock.lastCall![1];
  await act(async () => listener('active'));
}

/** Holds the next `currentTier` request, and returns the function that answers it. */
function deferNextAnswer(phone: FakePhone): (tier: Tier) => Promise<void> {
  let resolveAnswer: (tier: Tier) => void;
  jest
    .spyOn(phone.app.services.billing, 'currentTier')
    .mockReturnValueOnce(new Promise((resolve) => (resolveAnswer = resolve)));
  return (tier) => act(async () => resolveAnswer(tier));
}

function getTier(phone: FakePhone): Tier {
  return getAppState(phone).settings.tier;
}

describe('useTierSync', () => {
  it('adopts the owned tier at start', async () => {
    const phone = await startTierSync({ device: { ownedTier: 'ultimate' } });

    expect(getTier(phone)).toBe('ultimate');
  });

  it('picks up a late purchase at the next resume', async () => {
    const phone = await startTierSync({});
    phone.device.setState({ ownedTier: 'plus' });

    await resumeApp();

    expect(getTier(phone)).toBe('plus');
  });

  it.each(['unreachable', 'unavailable'] as const)(
    'does not downgrade while the store is %s',
    async (billingMode) => {
      const phone = await startTierSync({
        tier: 'plus',
        device: { billingMode, ownedTier: 'free' },
      });

      await resumeApp();

      expect(getTier(phone)).toBe('plus');
    },
  );

  it('ignores an answer that was requested before a purchase completed', async () => {
    const phone = await startTierSync({});
    const answerRequest = deferNextAnswer(phone);
    await resumeApp();
    await phone.runAction((actions) => actions.setTier('plus'));

    await answerRequest('free');

    expect(getTier(phone)).toBe('plus');
  });

  it('ignores an answer that arrives after a newer one', async () => {
    const phone = await startTierSync({ tier: 'plus' });
    const answerRequest = deferNextAnswer(phone);
    await resumeApp();
    await resumeApp();

    await answerRequest('free');

    expect(getTier(phone)).toBe('plus');
  });

  it('applies a downgrade, which restores WiFi, stops the geofences and keeps the places', async () => {
    const place = createPlace('home');
    const device = { placePositions: { home: false } };
    const phone = await startTierSync({ tier: 'plus', places: [place], device });
    expect(getComponents(phone).wifi).toBe('off');
    phone.device.setState({ ownedTier: 'free' });

    await resumeApp();
    await phone.waitUntilIdle();

    expect(getTier(phone)).toBe('free');
    expect(getComponents(phone).wifi).toBe('on');
    expect(getDevice(phone).geofenceIds).toEqual([]);
    expect(getAppState(phone).places).toEqual([place]);
  });
});
