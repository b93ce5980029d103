import type {Page} from '@playwright/test';

/** Gives the page a platform authenticator that approves every ceremony. */
export async function addVirtualAuthenticator(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  const {authenticatorId} = await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  return {
    listCredentials: async () =>
      (await devTools.send('WebAuthn.getCredentials', {authenticatorId})).credentials,
  };
}
