import type {Device} from '../../../src/device';
import {camera, scanner} from './camera';
import {files, secrets, storage} from './disk';
import {passkeys} from './passkeys';
import {PdfView} from './PdfView';
import {filePicker, gallery} from './pickers';
import {imageResizer} from './pictures';
import {compass, location, network} from './sensors';
import {backgroundWake, calendar, links, locale, notifier} from './system';

export const browserDevice: Device = {
  backgroundWake,
  calendar,
  camera,
  compass,
  crashReports: {record: error => console.error('Crash report:', error)},
  filePicker,
  files,
  gallery,
  imageResizer,
  links,
  locale,
  location,
  network,
  notifier,
  passkeys,
  PdfView,
  scanner,
  secrets,
  storage,
};
