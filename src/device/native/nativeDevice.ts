import type {Device} from '..';
import {backgroundWake} from './backgroundWake';
import {calendar} from './calendar';
import {camera} from './camera';
import {compass} from './compass';
import {createCrashReports} from './crashReports';
import {filePicker} from './filePicker';
import {gallery} from './gallery';
import {imageResizer} from './imageResizer';
import {keyValueStorage} from './keyValueStorage';
import {locale} from './locale';
import {excludeFromBackups, localFiles} from './localFiles';
import {location} from './location';
import {createNetwork} from './network';
import {createNotifier} from './notifier';
import {removeOrphanedFiles} from './orphanedFiles';
import {passkeys} from './passkeys';
import {PdfView} from './PdfView';
import {scanner} from './scanner';
import {secretStore} from './secretStore';
import {systemLinks} from './systemLinks';

/** Call once, at launch: crash reports and notification taps are listened for from here on. */
export function createNativeDevice(): Device {
  const crashReports = createCrashReports();
  excludeFromBackups().catch(crashReports.record);
  removeOrphanedFiles().catch(crashReports.record);

  return {
    backgroundWake,
    calendar,
    camera,
    compass,
    crashReports,
    filePicker,
    files: localFiles,
    gallery,
    imageResizer,
    links: systemLinks,
    locale,
    location,
    network: createNetwork(),
    notifier: createNotifier(),
    passkeys,
    PdfView,
    scanner,
    secrets: secretStore,
    storage: keyValueStorage,
  };
}
