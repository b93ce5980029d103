import {LIMITS, Refusal, type Language} from '@heemfolio/contract';
import type {Context} from '../context';
import {TEXTS, fill} from '../texts/texts';
import {letterHtml, letterText} from './letter';

/** Skips the outbox, so that a code is never stored in the clear and its asker hears of a failure. */
export async function sendSignInCode(
  {mailer, settings, logger}: Pick<Context, 'mailer' | 'settings' | 'logger'>,
  {email, language, code}: {email: string; language: Language; code: string},
): Promise<void> {
  const {title, body, hint} = TEXTS[language].signIn;
  const letter = {
    language,
    firm: settings.firm,
    title,
    body,
    code,
    hint: fill(hint, {minutes: LIMITS.codeMinutes}),
  };
  try {
    await mailer.send({
      to: email,
      subject: title,
      text: letterText(letter),
      html: letterHtml(letter),
    });
  } catch (err) {
    logger.error({err}, 'Could not mail a sign-in code');
    throw new Refusal('unavailable');
  }
}
