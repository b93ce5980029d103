import {Router} from 'express';
import type {Context} from '../context';
import type {Settings} from '../settings';

function androidOrigin(fingerprint: string): string {
  const hash = Buffer.from(fingerprint.replaceAll(':', ''), 'hex');
  return `android:apk-key-hash:${hash.toString('base64url')}`;
}

/** iOS names the bare domain as its origin, and Android the app's signing certificate. */
export function relyingParty({publicUrl, apps}: Settings): {id: string; origins: string[]} {
  const id = new URL(publicUrl).hostname;
  return {
    id,
    origins: [publicUrl, `https://${id}`, ...apps.androidFingerprints.map(androidOrigin)],
  };
}

/** The files by which iOS and Android let the app use this domain's passkeys. */
export function appAssociationPages({settings: {apps}}: Context): Router {
  const androidStatement = {
    relation: [
      'delegate_permission/common.handle_all_urls',
      'delegate_permission/common.get_login_creds',
    ],
    target: {
      namespace: 'android_app',
      package_name: apps.androidPackage,
      sha256_cert_fingerprints: apps.androidFingerprints,
    },
  };
  return Router()
    .get('/.well-known/apple-app-site-association', (_req, res) => {
      res.json({webcredentials: {apps: apps.iosAppIds}});
    })
    .get('/.well-known/assetlinks.json', (_req, res) => {
      res.json(apps.androidFingerprints.length > 0 ? [androidStatement] : []);
    });
}
