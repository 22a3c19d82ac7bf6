import { act, screen } from 'expo-router/testing-library';

import type { FakePhone } from '@/dev/FakePhone';
import { startPhone } from '@/dev/phoneSetup';
import { renderApp, renderAppOnPhone } from '@/dev/testing/renderApp';
import { pressButton } from '@/dev/testing/userEvents';
import type { PrivilegeStatus } from '@/services/PermissionService';

const NO_PRIVILEGE: PrivilegeStatus = {
  shizuku: 'notInstalled',
  root: 'notRequested',
  hasWirelessDebugging: true,
};

function renderGuide(privilege: Partial<PrivilegeStatus> = {}): Promise<FakePhone> {
  return renderApp('/automatic-switching', {
    device: { privilege: { ...NO_PRIVILEGE, ...privilege } },
  });
}

async function startPhoneWhereWifiOffStoppedShizuku(): Promise<FakePhone> {
  const phone = await startPhone({
    profileId: 'aggressive',
    device: { isAppOpen: true, privilege: { ...NO_PRIVILEGE, shizuku: 'ready' } },
  });
  await phone.setScreenState('off');
  await phone.advanceSeconds(31);
  await phone.update({ privilege: { ...NO_PRIVILEGE, shizuku: 'notRunning' } });
  await phone.setScreenState('unlocked');
  return phone;
}

describe('the automatic-switching guide', () => {
  it('starts with the installation of Shizuku', async () => {
    const phone = await renderGuide();

    await pressButton('Get Shizuku');

    expect(phone.device.getState().openedSystemScreen).toBe('shizuku');
  });

  it('moves to the last step when Shizuku starts', async () => {
    const phone = await renderGuide({ shizuku: 'notRunning' });

    await act(() => phone.update({ privilege: { ...NO_PRIVILEGE, shizuku: 'notAuthorized' } }));

    expect(await screen.findByLabelText('Step 5, to do now: Allow Voltnap')).toBeOnTheScreen();
  });

  it.each([
    [true, 'Pair Shizuku with your phone'],
    [false, 'Connect a computer'],
  ])('with hasWirelessDebugging %s, step 3 is "%s"', async (hasWirelessDebugging, title) => {
    await renderGuide({ shizuku: 'notRunning', hasWirelessDebugging });

    expect(await screen.findByLabelText(`Step 3, to do now: ${title}`)).toBeOnTheScreen();
  });

  it('is ready after Shizuku allows Voltnap', async () => {
    await renderGuide({ shizuku: 'notAuthorized' });

    await pressButton('Allow Voltnap');

    expect(await screen.findByText('On, through Shizuku')).toBeOnTheScreen();
  });

  it('says so when Shizuku refuses Voltnap', async () => {
    const phone = await renderGuide({ shizuku: 'notAuthorized' });
    phone.device.setState({ permissionAnswer: 'denied' });

    await pressButton('Allow Voltnap');

    expect(await screen.findByText("Shizuku hasn't allowed Voltnap yet.")).toBeOnTheScreen();
  });

  it('requests root only on a tap', async () => {
    const phone = await renderGuide();
    await screen.findByText('Is your phone rooted?');
    expect(phone.device.getState().privilege.root).toBe('notRequested');

    await pressButton('Use root');

    expect(await screen.findByText('On, through root')).toBeOnTheScreen();
  });

  it('explains a refusal of root', async () => {
    await renderGuide({ root: 'denied' });

    expect(await screen.findByText(/^No root access/)).toBeOnTheScreen();
  });

  it.each(['/automatic-switching', '/permissions'])(
    'offers a retry on %s after WiFi off has stopped Shizuku',
    async (url) => {
      const phone = await startPhoneWhereWifiOffStoppedShizuku();
      await renderAppOnPhone(phone, url);

      await pressButton('Try switching WiFi again');

      expect(phone.app.runtime.store.getState().engine?.doesWifiOffEndPrivilege).toBe(false);
    },
  );
});
