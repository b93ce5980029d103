import type {Language} from '@heemfolio/contract';
import type {TestServer} from './testServer';

export async function mailedCode(server: TestServer, email: string, language?: Language) {
  await server.anonymous.call('requestCode', {body: {email, language}});
  return /\b\d{6}\b/.exec(server.mailer.to(email.trim().toLowerCase()).at(-1)!.text)![0];
}

export async function signInByCode(server: TestServer, email: string, language?: Language) {
  const code = await mailedCode(server, email, language);
  return server.anonymous.call('verifyCode', {body: {email, code}});
}
