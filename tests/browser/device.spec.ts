import { expect, STAND_INS, test } from '../support/browserTest';
import { backToList, chooseMonth, edit, meet, meetOverdueFriend } from '../support/errands';

const script = (page, standIns) => page.addInitScript((given) => void (window.standIns = given), standIns);

test.describe('on a phone’s stand-ins', () => {
  test.use(STAND_INS);

  test('notifications are asked for with the first circle member, and a refusal schedules nothing', async ({
    app,
    page,
  }) => {
    await script(page, { notifications: { answer: 'denied' } });
    await app.open();
    await app.capture('Kai');
    await page.waitForTimeout(1_000);
    expect(await page.evaluate(() => standIns.notifications.timesAsked)).toBe(0);
    await meetOverdueFriend(app, 'Ana');
    await app.tab('Circle');
    await expect(app.row('Notifications')).toContainText('Tap to allow them in Settings');
    expect(await page.evaluate(() => standIns.notifications)).toMatchObject({ timesAsked: 1, pending: [] });

    await page.evaluate(() => void (standIns.notifications.access = 'granted'));
    await app.setHidden(true);
    await app.setHidden(false);
    await expect(app.row('Notifications')).toBeHidden();
    await expect.poll(() => page.evaluate(() => standIns.notifications.pending.length)).toBe(60);
  });

  test('a person saved three times has one set of birthday notices, which open their page', async ({
    app,
    page,
  }) => {
    await app.open();
    await meet(app, 'Ana');
    await app.tap('Add to circle');
    for (const day of ['12', '13', '14']) {
      await edit(app, async () => {
        await app.field('Day').fill(day);
        if (day === '12') await chooseMonth(app, 'May');
      });
    }
    await backToList(app);
    const birthdays = () =>
      page.evaluate(() => standIns.notifications.pending.filter(({ personId }) => personId));
    await expect
      .poll(async () => (await birthdays()).map(({ id }) => id.slice(-5)).sort())
      .toEqual(['05-07', '05-14']);
    await page.evaluate((reminder) => standIns.notifications.tap(reminder), (await birthdays())[0]);
    await expect(app.heading('Ana')).toBeVisible();
  });

  test('two people who share a landline stay two contacts', async ({ app, page }) => {
    const kai = { id: '1', name: 'Kai', phones: ['020 7946 0958'] };
    await script(page, { contacts: { held: [kai] } });
    await app.open();
    await meet(app, 'Ana');
    await edit(app, () => app.field('Phone').fill('+44 20 7946 0958'));
    await app.tap('Save to contacts');
    await expect(app.row('Kai')).toBeVisible();
    await app.tap('New contact');
    await expect(app.text('Added Ana to your contacts')).toBeVisible();
    expect(await page.evaluate(() => standIns.contacts.held)).toMatchObject([kai, { name: 'Ana' }]);
  });

  test('with limited access, a contact is shared first and then only added to', async ({ app, page }) => {
    const ana = { id: '1', name: 'Ana', phones: ['01 99 00 12 34'], birthday: { month: 1, day: 2 } };
    await script(page, { contacts: { access: 'limited', held: [{ ...ana, isUnshared: true }] } });
    await app.open();
    await meet(app, 'Ana');
    await edit(app, () => app.field('Phone').fill('06 39 98 00 01'));
    await app.tap('Save to contacts');
    await expect(app.button('New contact')).toBeVisible();
    await page.keyboard.press('Escape');
    await app.tap('Save to contacts');
    await app.tap('Share the contact');
    await app.dialog('Which contact?').getByRole('button', { name: 'Ana' }).click();
    await expect(app.text('Updated Ana in your contacts: added the number')).toBeVisible();
    expect(await page.evaluate(() => standIns.contacts.held)).toEqual([
      { ...ana, phones: ['01 99 00 12 34', '06 39 98 00 01'] },
    ]);
  });

  test('refused contacts point to the system’s settings', async ({ app, page }) => {
    await script(page, { contacts: { access: 'denied' } });
    await app.open();
    await meet(app, 'Ana');
    await app.tap('Save to contacts');
    await expect(app.text('Allow Contacts in Settings to save people')).toBeVisible();
    await expect(app.button('Open Settings')).toBeVisible();
  });

  test('a refused microphone hides the mic, and Settings says why', async ({ app, page }) => {
    await script(page, { speech: { allowsMicrophone: false } });
    await app.open('/capture');
    await app.tap('Dictate');
    await expect(app.button('Dictate')).toBeHidden();
    await app.tap('Close');
    await app.tap('Settings');
    await expect(app.row('Dictation')).toContainText('allow the microphone');
  });
});

test('a browser hides or explains what it cannot do; Text and Call need a number', async ({ app }) => {
  await app.open();
  await meet(app, 'Ana');
  for (const name of ['Save to contacts', 'Text', 'Call']) await expect(app.button(name)).toBeHidden();
  await edit(app, () => app.field('Phone').fill('06 39 98 00 01'));
  for (const name of ['Text', 'Call']) await expect(app.button(name)).toBeVisible();
  await app.open('/settings');
  await expect(app.text(/A browser can’t send reminders/)).toBeVisible();
  await expect(app.text(/dictation is only in the phone app/)).toBeVisible();
});
