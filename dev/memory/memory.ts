import type {
  CallAnswer,
  CallName,
  CheckedInput,
  DownloadCallName,
  MediaKind,
  MediaReceipt,
  NewsKind,
  OwnerFile,
  PrivateNote,
  PushNotification,
  Role,
  User,
} from '@heemfolio/contract';
import type {LocalFiles} from '../../src/device/localFiles';

export interface MemoryParts {
  files: Pick<LocalFiles, 'read'>;
  expertEmails: string[];
  onMail(mail: {to: string; subject: string; text: string}): void;
}

export interface SignIn {
  id: string;
  user: User;
  refreshToken: string;
  deviceToken?: string;
  notifications: PushNotification[];
}

export interface StoredMedium extends MediaReceipt {
  id: string;
  kind: MediaKind;
  targetId: string;
  /** Null once replaced. */
  content: Blob | null;
}

export interface StoredFile {
  view: Omit<OwnerFile, 'audience'>;
  createdAt: string;
  assigneeId: string | null;
  privateNotes: PrivateNote[];
  media: StoredMedium[];
  actionIds: string[];
  news: {audience: Role; kind: NewsKind; version: number}[];
  seenVersions: Record<string, number>;
}

export interface Memory extends MemoryParts {
  users: Map<string, User>;
  signIns: Set<SignIn>;
  stored: Map<string, StoredFile>;
  /** Fires `push` when a notification is added. */
  events: EventTarget;
}

export type Call<Name extends CallName> = CheckedInput<Name> & {
  viewer: User;
  signIn: SignIn;
  signal?: AbortSignal;
  sent: {bytes: Uint8Array<ArrayBuffer>; sha256: string};
};

type Answer<Name extends CallName> = Name extends DownloadCallName ? Uint8Array : CallAnswer<Name>;

export type Handlers = {
  [Name in CallName]: (call: Call<Name>) => Answer<Name> | Promise<Answer<Name>>;
};

export function now(): string {
  return new Date().toISOString();
}
