import {PermissionsAndroid, type Permission} from 'react-native';
import type {PermissionAnswer} from '../permission';

/**
 * Asks for one group of permissions, of which any will do: the user may allow only an approximate
 * location. The libraries' own requests cannot tell "no" from "don't ask again".
 */
export async function askAndroid(...permissions: Permission[]): Promise<PermissionAnswer> {
  const answers = Object.values(await PermissionsAndroid.requestMultiple(permissions));
  if (answers.includes('granted')) {
    return 'granted';
  }
  return answers.includes('never_ask_again') ? 'blocked' : 'denied';
}
