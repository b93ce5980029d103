export type OwnerRoutes = {
  FileDetail: {fileId: string};
  SentFile: {fileId: string};
};
