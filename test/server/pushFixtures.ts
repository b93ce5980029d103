import {randomUUID} from 'node:crypto';
import type {PushNotification} from '@heemfolio/contract';
import type {SignedIn} from './support/testServer';

export async function registerDevice(client: SignedIn, token = randomUUID()): Promise<SignedIn> {
  await client.call('registerDevice', {body: {token}});
  return client;
}

export async function listNotifications(device: SignedIn, waitSeconds = 0) {
  return (await device.call('listNotifications', {query: {wait: waitSeconds}})).items;
}

/** Returns the pending notifications and acknowledges them. */
export async function drainNotifications(device: SignedIn) {
  const items = await listNotifications(device);
  await device.call('acknowledgeNotifications', {body: {ids: items.map(item => item.id)}});
  return items;
}

export function getKinds(notifications: PushNotification[]): string[] {
  return notifications.map(notification => notification.kind);
}

export function startFile(expert: SignedIn, file: {id: string}) {
  return expert.call('changeStatus', {params: {id: file.id}, body: {status: 'in_progress'}});
}
