import { test as baseTest, expect, type Locator, type Page } from '@playwright/test';

import type { FakePhone } from '@/dev/FakePhone';
import type { PhoneSetup } from '@/dev/phoneSetup';

declare global {
  var voltnapDev: {
    phone: FakePhone;
    resetPhone(phone: FakePhone, setup: PhoneSetup): Promise<void>;
    playSampleDay(phone: FakePhone): Promise<void>;
  };
}

const SCREENSHOT_WIDTHS = [390, 320];
const SCREENSHOT_HEIGHT = 844;

/** The device panel, operated as a developer would. */
class DevicePanel {
  readonly root: Locator;

  constructor(page: Page) {
    this.root = page.getByTestId('device-panel');
  }

  getOption(rowLabel: string, optionLabel: string) {
    return this.root
      .getByRole('radiogroup', { name: rowLabel, exact: true })
      .getByRole('radio', { name: optionLabel, exact: true });
  }

  async choose(rowLabel: string, optionLabel: string) {
    await this.getOption(rowLabel, optionLabel).click();
  }

  /** Presses a button of the Advance row, such as "2 min". */
  async advance(durationLabel: string) {
    await this.root.getByRole('button', { name: durationLabel, exact: true }).click();
  }

  /** Answers the time picker that the app has opened. */
  async pickTime(time: string) {
    await this.root.getByLabel('Time', { exact: true }).fill(time);
    await this.root.getByRole('button', { name: 'OK' }).click();
  }
}

interface Fixtures {
  /** The app without the panel. Dialogs and sheets are outside it: find them on `page`. */
  app: Locator;
  panel: DevicePanel;
  /** Installs `setup` and opens `path`. `prepare` runs in the browser, before the app opens. */
  openApp(path: string, setup?: PhoneSetup, prepare?: () => Promise<unknown>): Promise<void>;
  /** Saves the page as screenshots/NAME.SCHEME.WIDTH.png, light and dark, at each width. */
  capture(name: string, options?: { height?: number }): Promise<void>;
}

export const test = baseTest.extend<Fixtures>({
  page: async ({ page }, provide) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    // On a dev server, Fast Refresh would reload the app when a file is saved during a test.
    await page.routeWebSocket(/\/hot$/, () => {});
    await provide(page);
    expect(pageErrors).toEqual([]);
  },
  app: ({ page }, provide) => provide(page.getByTestId('app')),
  panel: ({ page }, provide) => provide(new DevicePanel(page)),

  openApp: ({ page }, provide, testInfo) =>
    provide(async (path, setup = {}, prepare) => {
      const isPanelHidden = testInfo.project.name === 'screenshots';
      const fullSetup = { ...setup, device: { isAppOpen: true, isPanelHidden, ...setup.device } };
      await page.goto('/');
      await page.waitForFunction(() => globalThis.voltnapDev);
      await page.evaluate((value) => voltnapDev.resetPhone(voltnapDev.phone, value), fullSetup);
      if (prepare) await page.evaluate(prepare);
      await page.goto(path);
      await page.getByTestId('app').getByRole('button').first().waitFor();
    }),

  capture: ({ page }, provide) =>
    provide(async (name, { height = SCREENSHOT_HEIGHT } = {}) => {
      for (const width of SCREENSHOT_WIDTHS) {
        await page.setViewportSize({ width, height });
        for (const colorScheme of ['light', 'dark'] as const) {
          await page.emulateMedia({ colorScheme });
          // A resize takes a few frames to reach the layouts that measure themselves.
          await page.waitForTimeout(250);
          await page.screenshot({ path: `screenshots/${name}.${colorScheme}.${width}.png` });
        }
      }
      await page.setViewportSize({ width: SCREENSHOT_WIDTHS[0], height: SCREENSHOT_HEIGHT });
    }),
});

export { expect };
