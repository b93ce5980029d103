import type {
  CallAnswer,
  CallName,
  CheckedInput,
  Language,
  PublicCallName,
  Role,
  UploadCallName,
} from '@heemfolio/contract';
import type {Request, Response} from 'express';

/** Who is asking, as the database has it at this moment. */
export interface Viewer {
  id: string;
  role: Role;
  language: Language;
  sessionId: string;
}

/** Refuses a request that bears no live session's token. */
export type Authenticate = (req: Request) => Promise<Viewer>;

/** An answer that is JSON already, and is sent as it is. */
export class JsonText {
  constructor(readonly text: string) {}
}

/** An upload reads its own multipart fields from `req`; a download writes its bytes to `res`. */
export type Call<Name extends CallName> = {
  req: Request;
  res: Response;
} & (Name extends UploadCallName ? Omit<CheckedInput<Name>, 'body'> : CheckedInput<Name>) &
  (Name extends PublicCallName ? unknown : {viewer: Viewer});

type Answer<Name extends CallName> = CallAnswer<Name> | JsonText;

/** A subject's table: `return {getFile: …} satisfies Partial<Handlers>`. */
export type Handlers = {
  [Name in CallName]: (call: Call<Name>) => Answer<Name> | Promise<Answer<Name>>;
};
