import { expect, type Locator, type Page } from '@playwright/test';
import type {
  DeviceState,
  PermissionName,
  PermissionSetting,
} from '../../dev/standIns/deviceState';

type InputFiles = Parameters<Locator['setInputFiles']>[0];

/** One phone: the app in `page`, and the operating system around it. */
export function createDeviceDriver(page: Page) {
  const getState = () => page.evaluate(() => window.previewDevice.store.getState());
  const listNotifications = () => page.evaluate(() => window.previewDevice.listNotifications());
  const setOffline = (isOffline: boolean) =>
    page.evaluate((value) => window.previewDevice.setOffline(value), isOffline);
  const setVisibility = (visibilityState: DocumentVisibilityState) =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
    }, visibilityState);

  /** Waits for a displayed notification whose title matches, then presses it or one of its actions. */
  async function pressNotification(title: string | RegExp, actionTitle?: string): Promise<void> {
    const matchesTitle = (text: string) =>
      typeof title === 'string' ? text.includes(title) : title.test(text);
    const findNotification = async () =>
      (await listNotifications()).find(
        (notification) => notification.status === 'displayed' && matchesTitle(notification.title),
      );
    await expect.poll(findNotification, `a displayed notification titled ${title}`).toBeDefined();
    const notification = await findNotification();
    const action = notification?.actions?.find((candidate) => candidate.title === actionTitle);
    if (!notification || (actionTitle && !action)) {
      throw new Error(`The notification titled ${title} has no action titled ${actionTitle}`);
    }
    await page.evaluate(
      ({ id, actionId }) => window.previewDevice.pressNotification(id, actionId),
      { id: notification.id, actionId: action?.id },
    );
  }

  /** Confirms the open picker with a `YYYY-MM-DD` date or an `HH:mm` time. */
  async function answerPicker(value: string): Promise<void> {
    const picker = page.getByTestId('date-time-picker');
    await picker.locator('input').fill(value);
    const form = await picker.elementHandle();
    await picker.getByRole('button', { name: 'OK' }).click();
    // The app may open a time picker as soon as this one closes.
    await form?.waitForElementState('hidden');
  }

  /** Clicks `trigger` and answers the photo library or document picker that it opens. */
  async function chooseFiles(trigger: Locator, files: InputFiles): Promise<void> {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), trigger.click()]);
    await chooser.setFiles(files);
  }

  return {
    page,
    answerPicker,
    chooseFiles,
    listNotifications,
    pressNotification,
    openTab: (name: 'Today' | 'Calendar' | 'Log' | 'Insights' | 'More') =>
      page.getByRole('tab', { name, exact: true }).click(),
    goOffline: () => setOffline(true),
    goOnline: () => setOffline(false),
    enterBackground: () => setVisibility('hidden'),
    enterForeground: () => setVisibility('visible'),
    setPermission: (name: PermissionName, setting: PermissionSetting) =>
      page.evaluate((values) => window.previewDevice.setPermission(...values), [
        name,
        setting,
      ] as const),
    setBillingOutcome: (billingOutcome: DeviceState['billingOutcome']) =>
      page.evaluate((state) => window.previewDevice.store.setState(state), { billingOutcome }),
    getPermission: async (name: PermissionName) => (await getState()).permissions[name],
    isKeptAwake: async () => (await getState()).keepAwakeCount > 0,
    getSystemSettingsOpenCount: async () => (await getState()).systemSettingsOpenCount,
    listSharedTexts: async () => (await getState()).sharedTexts,
    listSharedFiles: async () => (await getState()).sharedFiles,
  };
}
