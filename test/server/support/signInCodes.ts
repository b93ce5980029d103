import type {Language} from '@heemfolio/contract';
import type {TestServer} from './testServer';

/** Requests a sign-in code and returns it as extracted from the mail. */
export async function requestSignInCode(server: TestServer, email: string, language?: Language) {
  await server.anonymous.call('requestCode', {body: {email, language}});
  const mail = server.mailer.to(email.trim().toLowerCase()).at(-1)!;
  return /\b\d{6}\b/.exec(mail.text)![0];
}

export async function signInByCode(server: TestServer, email: string, language?: Language) {
  const code = await requestSignInCode(server, email, language);
  return server.anonymous.call('verifyCode', {body: {email, code}});
}
