import {LIMITS, Refusal, type Language} from '@heemfolio/contract';
import type {Context} from '../context';
import {TEXTS, fill} from '../texts/texts';
import {UnknownRecipientError} from './mailer';
import {renderMailBodies} from './template';

/** Skips the outbox, so that a code is never stored in the clear and its asker hears of a failure. */
export async function sendSignInCode(
  {mailer, settings, logger}: Pick<Context, 'mailer' | 'settings' | 'logger'>,
  {email, language, code}: {email: string; language: Language; code: string},
): Promise<void> {
  const {signIn} = TEXTS[language];
  const bodies = renderMailBodies({
    language,
    firm: settings.firm,
    title: signIn.title,
    body: signIn.body,
    code,
    hint: fill(signIn.hint, {minutes: LIMITS.codeMinutes}),
  });
  try {
    await mailer.send({to: email, subject: signIn.title, ...bodies});
  } catch (err) {
    if (err instanceof UnknownRecipientError) {
      throw new Refusal('validation_failed', {fields: [{path: 'email', code: 'email_unknown'}]});
    }
    logger.error({err}, 'Could not mail a sign-in code');
    throw new Refusal('unavailable');
  }
}
