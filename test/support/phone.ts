import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';
import { FACILITY_CODE } from '../stand-ins/invented-facility.ts';

/** One handheld, as its user sees it: screens beneath the top one, and whatever a sheet covers, do not count. */
export async function holdPhone(page: Page) {
  const devtools = await page.context().newCDPSession(page);
  // Visibility is filtered last, so that it is computed for the matches and not for every element.
  const filterReachable = (locator: Locator) =>
    locator.and(page.locator(':not([inert] *)')).filter({ visible: true });
  const byRole = (role: Parameters<Page['getByRole']>[0], name?: string | RegExp) =>
    filterReachable(page.getByRole(role, { name, exact: true }));

  /** Keys carry their own timestamps, so a busy machine cannot slow a scanner down to a typist. */
  const sendKeys = async (code: string, gapMs: number) => {
    const keys = [...code, 'Enter'];
    const start = Date.now() - keys.length * gapMs;
    await Promise.all(
      keys.map((key, index) => {
        const special = {
          Enter: { key, text: '\r', windowsVirtualKeyCode: 13 },
          '\u001d': { key: ']', modifiers: 2 },
        }[key];
        const timestamp = (start + index * gapMs) / 1000;
        return devtools.send('Input.dispatchKeyEvent', {
          type: 'keyDown',
          timestamp,
          ...(special ?? { key, text: key }),
        });
      }),
    );
  };

  const phone = {
    page,
    byRole,
    button: (name: string | RegExp) => byRole('button', name),
    field: (label: string | RegExp) =>
      filterReachable(page.getByLabel(label, { exact: true }).and(page.locator('input, textarea'))),
    text: (words: string | RegExp) => filterReachable(page.getByText(words)),
    /** The full-screen red stop. */
    stop: () => byRole('alertdialog'),

    tap: (name: string | RegExp) => phone.button(name).click(),
    choose: (name: string | RegExp) => byRole('radio', name).or(byRole('checkbox', name)).click(),
    openTab: (name: string) => filterReachable(page.getByRole('tab', { name })).click(),
    openChart: (patient: { name: string }) =>
      filterReachable(page.getByRole('button', { name: patient.name })).click(),

    /** Counts the pointer presses that the page receives from now on. The returned function reads the count. */
    startTapCounter: async () => {
      const counter = await page.evaluateHandle(() => {
        const state = { tapCount: 0 };
        window.addEventListener('pointerdown', () => state.tapCount++, { capture: true });
        return state;
      });
      return () => counter.evaluate(({ tapCount }) => tapCount);
    },

    /** With the built-in scanner. */
    scan: (code: string) => sendKeys(code, 2),
    /** As fast as a very good typist, and then Enter. */
    typeOnKeyboard: (code: string) => sendKeys(code, 70),
    /**
     * As if the phone had slept that long and had then been picked up. Advance the ward's clock afterwards:
     * a reply between the two would otherwise move the phone twice, and its facts would be in the future.
     */
    leaveIdle: (minutes: number) =>
      page.evaluate((skippedMs) => {
        const now = Date.now;
        Date.now = () => now() + skippedMs;
        document.dispatchEvent(new Event('visibilitychange'));
      }, minutes * 60_000),
    setOffline: (isOffline: boolean) => page.context().setOffline(isOffline),

    /** Presses a button that opens the identity provider, and answers its page. */
    signOn: async (button: string, personName: string) => {
      const opening = page.waitForEvent('popup');
      await phone.tap(button);
      await (await opening).getByRole('button', { name: personName }).click({ noWaitAfter: true });
    },
    signIn: async (personName: string, facilityCode = FACILITY_CODE) => {
      await phone.field('Facility code').fill(facilityCode);
      await phone.signOn('Single sign-on', personName);
    },
    signOut: async () => {
      await phone.openTab('More');
      await phone.tap('Sign out');
    },

    /** What someone who opened the device could read. */
    rawStorage: () =>
      page.evaluate(async () => {
        const awaitResult = <Result>(request: IDBRequest<Result>) =>
          new Promise<Result>((resolve) => (request.onsuccess = () => resolve(request.result)));
        const database = await awaitResult(indexedDB.open('bedside'));
        const entries = await awaitResult(database.transaction('entries').objectStore('entries').getAll());
        return (
          entries.map(({ key, value }) => `${key} ${new TextDecoder().decode(value)}`).join() +
          JSON.stringify(localStorage)
        );
      }),

    expectAccessible: async () => {
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        // Otherwise axe also builds a selector for every element that passes.
        .options({ resultTypes: ['violations'] })
        // A toast that is fading in or out fails the contrast check.
        .exclude('[data-sonner-toaster]')
        .withTags(['wcag2a', 'wcag2aa', 'wcag21aa'])
        .analyze();
      const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
      expect(serious.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`)).toEqual([]);
    },
  };
  return phone;
}

export type Phone = Awaited<ReturnType<typeof holdPhone>>;
