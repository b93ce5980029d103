import type {ExpertFile} from '@heemfolio/contract';
import {expect, type Client, type Phone} from './support';

export function getRow({page}: Phone, text: string) {
  return page.getByRole('button').filter({hasText: text});
}

export function getDialogButton({page}: Phone, name: string) {
  return page.getByRole('dialog').getByRole('button', {name, exact: true});
}

/** Opens the file from My files or from the Inbox. */
export async function openFile(phone: Phone, file: {fileNumber: string | null}) {
  await getRow(phone, file.fileNumber!).click();
  await expect(phone.button('Back')).toBeVisible();
}

export function fetchExpertFile(expert: Client, file: {id: string}) {
  return expert.call('getFile', {params: {id: file.id}}) as Promise<ExpertFile>;
}

export async function waitForNotification(phone: Phone, title: string) {
  await expect
    .poll(async () => (await phone.state()).shownNotifications.map(shown => shown.title))
    .toContainEqual(expect.stringContaining(title));
}
