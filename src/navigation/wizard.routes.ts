export type WizardRoutes = {
  Wizard: {draftId: string};
};
