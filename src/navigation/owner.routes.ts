export type OwnerRoutes = {
  FileDetail: {fileId: string};
};
