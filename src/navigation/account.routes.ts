export type AccountRoutes = {
  SignIn: undefined;
  SignInCode: {email: string; isFallback: boolean};
  Account: undefined;
  Details: undefined;
  Passkeys: undefined;
  Privacy: undefined;
};
