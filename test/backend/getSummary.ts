import type {UserClient} from './backends';

/** The file's row in the first page of `client`'s file list. */
export async function getSummary(client: UserClient, fileId: string) {
  const {items} = await client.call('listFiles', {query: {}});
  return items.find(item => item.id === fileId)!;
}
