import { createCompany } from '../backend/tests/support/company.js';
import { startServer } from '../backend/tests/support/server.js';
import { startSmtpServer } from '../backend/tests/support/smtp.js';
import { expect, expectAccessible, goOffline, goOnline, test } from './support/index.js';

const RAILROAD = 'yardmaster@example.com';
const LIST = `Car;Arrived;Load\nwxyx 0101;2026-03-04 06:15;L\nWXYX-102;2026-03-04 07:00;L\nWXYU 281440;;\n`;

let smtp, mailServer;
test.beforeAll(async () => {
  smtp = await startSmtpServer();
  mailServer = await startServer({ env: smtp.env });
});
test.afterAll(() => mailServer.stop().finally(smtp.close));

const press = (page, name) => page.getByRole('button', { name, exact: true }).click();

test('a clerk imports, plans and sends a switch, and crew tick it off without signal', async ({ openApp }) => {
  const company = await createCompany(mailServer);
  const track = await company.addTrack(3, { openEnd: 'low' });
  const empty = await company.place(track.spots[0], await company.addCar());
  await company.admin.post(`/railcars/${empty.id}/release`);

  const desk = await openApp(await company.addUser('clerk'), { path: 'railcars', screen: 'desk' });
  await press(desk, 'Import cars');
  await desk.getByLabel('Pasted text').fill('Wednesday brings WXYX 77.');
  await press(desk, 'Read the text');
  await expect(desk.getByText('WXYX 77')).toBeVisible();
  await press(desk, 'Another list');
  const chooser = desk.waitForEvent('filechooser');
  await press(desk, 'Choose a file');
  await (await chooser).setFiles({ name: 'trace.csv', mimeType: 'text/csv', buffer: Buffer.from(LIST) });
  await press(desk, 'Import 2 cars');
  await expect(desk.getByText('Imported: 2 new, 0 updated')).toBeVisible();

  await press(desk, 'Plan the switch');
  await desk.getByRole('button', { name: /Place.*WXYX 101/ }).click();
  await desk
    .getByRole('dialog')
    .getByText(/Track 1, spot 3$/)
    .click();
  await expect(desk.getByText('Pinned', { exact: true })).toBeVisible();
  await expect(desk.getByRole('button', { name: /WXYX 101.*Spot 3/ })).toBeVisible();
  await press(desk, 'Save as a switch list');
  await press(desk, 'Save list');
  await press(desk, 'E-mail to the railroad');
  await desk.getByLabel('Railroad’s e-mail address').fill(RAILROAD);
  await press(desk, 'Send');
  const mail = await smtp.messageTo(RAILROAD);
  expect(mail.text).toMatch(/PULL +TYDX 1002[^]*PLACE +WXYX 101 +Spot 3/);
  expect(mail.attachments.map((file) => file.contentType)).toEqual(['application/pdf']);
  await expect(desk.getByText(`E-mailed to ${RAILROAD}`)).toBeVisible();
  await expect(desk.getByRole('button', { name: 'Change the plan' })).toBeHidden();

  const phone = await openApp(await company.addUser('crew'), { path: new URL(desk.url()).pathname });
  await press(phone, 'Tick off');
  await expect(phone.getByText('What did the railroad do?')).toBeVisible();
  await goOffline(phone);
  await phone.getByRole('checkbox', { name: 'Pull TYDX 1002' }).click();
  await phone.getByRole('checkbox', { name: 'Place WXYX 101' }).click();
  await expectAccessible(phone);
  await press(phone, 'Update the board');
  await press(phone, 'Log as missed');
  await expect(phone.getByText('Missed', { exact: true })).toBeVisible();
  await goOnline(phone);
  await expect(desk.getByText('Missed', { exact: true })).toBeVisible();
  expect(await company.numbersOn(track)).toEqual([null, null, 'WXYX 101']);
});
