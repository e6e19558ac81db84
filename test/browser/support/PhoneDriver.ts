import type { Locator, Page } from '@playwright/test';

import { TEXT_SIZE } from './environment';
import type { DeviceState, PausePoint } from '../../../dev/fakes/fakeDevice';
import type { PhoneControls } from '../../../dev/preview/phone/phoneControls';
import { createSetupUrl, type PhoneSetup } from '../../../dev/preview/phoneSetup';
import type { SqlValue } from '../../../src/services/database';

/** Controls the simulated phone around the app. Tests use the app itself through `page`. */
export class PhoneDriver {
  /** The share card and its scrim. */
  readonly shareExtension: Locator;

  constructor(
    private readonly page: Page,
    private readonly expectedConsoleMessages: RegExp[],
  ) {
    this.shareExtension = page.getByTestId('share-extension');
  }

  /** Installs and starts the app. Transfers take no time unless `device.connectionSpeed` is set. */
  async launch({ device, ...libraryOptions }: PhoneSetup): Promise<void> {
    const preferences = { ...(TEXT_SIZE && { textSize: TEXT_SIZE }), ...device?.preferences };
    await this.page.goto(
      createSetupUrl({
        ...libraryOptions,
        device: { connectionSpeed: 'instant', ...device, preferences },
      }),
    );
    await this.waitForControls();
  }

  /** Stops the app and starts it again with its library and the device state. */
  async restart(): Promise<void> {
    await this.callControl('writeSnapshot');
    await this.page.reload();
    await this.waitForControls();
  }

  /** Sets any part of the device state. A change of `hasVendor` needs a restart. */
  updateDevice(changes: Partial<DeviceState>): Promise<void> {
    return this.callControl('updateDevice', changes);
  }

  /** Includes `requestCount`, `adRequestCount`, `clipboardText` and `openedUrl`. */
  getDeviceState(): Promise<DeviceState> {
    return this.callControl('getDeviceState');
  }

  setClipboardText(clipboardText: string): Promise<void> {
    return this.updateDevice({ clipboardText });
  }

  setOnline(isOnline: boolean): Promise<void> {
    return this.updateDevice({ isOnline });
  }

  /** Holds the given operations, and releases any others. A download stops at 40%. */
  pause(...pausePoints: PausePoint[]): Promise<void> {
    return this.updateDevice({ pausePoints });
  }

  resume(): Promise<void> {
    return this.updateDevice({ pausePoints: [] });
  }

  /** Restarts with icons and images that throw when rendered, until `hasRenderFault` is cleared. */
  async restartWithRenderFault(): Promise<void> {
    this.expectedConsoleMessages.push(/hasRenderFault is true/);
    await this.updateDevice({ hasRenderFault: true });
    await this.restart();
  }

  /** Sends the app to the background and opens the share card over another app. */
  share(sharedText: string): Promise<void> {
    return this.callControl('share', sharedText);
  }

  returnToApp(): Promise<void> {
    return this.callControl('returnToApp');
  }

  /** Moves every post's saved and viewed times back. */
  agePosts(dayCount: number): Promise<void> {
    return this.callControl('agePosts', dayCount);
  }

  listFileNames(): Promise<string[]> {
    return this.callControl('listFileNames');
  }

  /** Deletes a stored file and leaves its database row. */
  deleteFile(fileName: string): Promise<void> {
    return this.callControl('deleteFile', fileName);
  }

  /** Reads the storage total from the repository. */
  getStorageBytes(): Promise<number> {
    return this.callControl('getStorageBytes');
  }

  /** The app shows a write made here after `restart()`. */
  executeSql(sql: string, parameters?: SqlValue[]): Promise<unknown[]> {
    return this.callControl('executeSql', sql, parameters);
  }

  private async waitForControls(): Promise<void> {
    await this.page.waitForFunction(() => 'phoneControls' in window);
  }

  private callControl<Name extends keyof PhoneControls>(
    name: Name,
    ...parameters: Parameters<PhoneControls[Name]>
  ): Promise<Awaited<ReturnType<PhoneControls[Name]>>> {
    return this.page.evaluate(call => window.phoneControls[call.name](...call.parameters), {
      name,
      parameters,
    });
  }
}
