export type WizardRoutes = {
  Wizard: {draftId: string};
  RoomCamera: {draftId: string; roomId: string};
};
