import path from 'node:path';

import type { FileChooser, Locator, Page } from '@playwright/test';
import {
  createTestMember,
  getApiUrl,
  type MemberOptions,
  type TestMember,
} from '@testing/testMember';

import type { AuthSession } from '@/store/api/generated';

import type { PreviewOptions } from '../../dev/browser/previewOptions';

const EXPORT_DIRECTORY = path.resolve(__dirname, '../../dev/dist');

type Role = Parameters<Page['getByRole']>[0];
type ChosenFile = Parameters<FileChooser['setFiles']>[0];

/** The exported dev entry in one browser context. Locators match exactly, on visible screens only. */
export class Phone {
  private isOffline = false;

  constructor(readonly page: Page) {}

  /** Serves the app's files from disk, so that it starts offline as an installed app does. */
  async installApp(): Promise<void> {
    // A page that came from disk needs this permission for its WebSocket to the test server.
    await this.page.context().grantPermissions(['local-network-access'], { origin: getApiUrl() });
    await this.page.context().route(
      ({ pathname }) => /^\/($|_expo\/|assets\/)/.test(pathname),
      (route) => {
        const filePath = decodeURIComponent(new URL(route.request().url()).pathname);
        return route.fulfill({
          path: path.join(EXPORT_DIRECTORY, filePath === '/' ? 'index.html' : filePath),
        });
      },
    );
  }

  async launchApp(options?: PreviewOptions): Promise<void> {
    const fontScale = String(process.env.FONT_SCALE ?? '');
    const query = new URLSearchParams({ fontScale, ...options });
    await this.page.goto(`${getApiUrl()}/?${query}`);
  }

  /** Ends the process and starts it again. Storage stays. */
  async restartApp(): Promise<void> {
    await this.page.reload();
    if (this.isOffline) {
      // Chromium keeps requests blocked across a reload, but tells the new page that it is online.
      const devTools = await this.page.context().newCDPSession(this.page);
      const conditions = { latency: 0, downloadThroughput: -1, uploadThroughput: -1 };
      await devTools.send('Network.overrideNetworkState', { offline: true, ...conditions });
    }
  }

  /** Starts the app with `session` in its keychain and waits for Today. */
  async launchAs({ user, accessToken, refreshToken }: AuthSession): Promise<void> {
    await this.page.goto(`${getApiUrl()}/healthz`);
    await this.page.evaluate(
      (credentials) => localStorage.setItem('credentials', JSON.stringify(credentials)),
      { userId: user.id, accessToken, refreshToken },
    );
    await this.launchApp();
    await this.getByRole('tab', 'Today').waitFor();
  }

  async launchAsNewMember(options?: MemberOptions): Promise<TestMember> {
    const member = await createTestMember(options);
    await this.launchAs(member);
    return member;
  }

  setOffline(isOffline: boolean): Promise<void> {
    this.isOffline = isOffline;
    return this.page.context().setOffline(isOffline);
  }

  getByRole(role: Role, name?: string | RegExp): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  getByText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).and(this.getVisibleElements());
  }

  getByLabel(label: string | RegExp): Locator {
    return this.page.getByLabel(label, { exact: true }).and(this.getVisibleElements());
  }

  /** Presses the topmost button with that name, which is the one on a sheet if a sheet is open. */
  pressButton(name: string | RegExp): Promise<void> {
    return this.getByRole('button', name).last().click();
  }

  /** Presses the button that opens a picker, and answers the picker with `file`. */
  async chooseFile(buttonName: string, file: ChosenFile): Promise<void> {
    const chooser = this.page.waitForEvent('filechooser');
    await this.pressButton(buttonName);
    await (await chooser).setFiles(file);
  }

  fillField(label: string | RegExp, text: string): Promise<void> {
    return this.getByRole('textbox', label).fill(text);
  }

  openTab(name: string): Promise<void> {
    return this.getByRole('tab', name).click();
  }

  /** An inactive tab stays laid out behind the active one, and only `aria-hidden` marks it. */
  private getVisibleElements(): Locator {
    return this.page.locator(':visible:not([aria-hidden="true"] *)');
  }
}
