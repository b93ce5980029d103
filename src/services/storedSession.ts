import {sessionSchema, type Session} from '@heemfolio/contract';
import type {SecretStore} from '../device/secretStore';

export function storeSession(secrets: SecretStore, session: Session): Promise<void> {
  return secrets.write(JSON.stringify(session));
}

export async function readSession(secrets: SecretStore): Promise<Session | null> {
  const secret = await secrets.read();
  return secret === null ? null : sessionSchema.parse(JSON.parse(secret));
}
