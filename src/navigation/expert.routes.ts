export type ExpertRoutes = {
  ExpertFile: {fileId: string};
};
