import type {BackgroundWake} from './backgroundWake';
import type {Calendar} from './calendar';
import type {Camera} from './camera';
import type {Compass} from './compass';
import type {CrashReports} from './crashReports';
import type {FilePicker} from './filePicker';
import type {Gallery} from './gallery';
import type {ImageResizer} from './imageResizer';
import type {KeyValueStorage} from './keyValueStorage';
import type {Locale} from './locale';
import type {LocalFiles} from './localFiles';
import type {Location} from './location';
import type {Network} from './network';
import type {Notifier} from './notifier';
import type {Passkeys} from './passkeys';
import type {PdfView} from './pdfView';
import type {Scanner} from './scanner';
import type {SecretStore} from './secretStore';
import type {SystemLinks} from './systemLinks';

/** Everything the app asks of a phone. An entry point builds one and hands it to `<App>`. */
export interface Device {
  backgroundWake: BackgroundWake;
  calendar: Calendar;
  camera: Camera;
  compass: Compass;
  crashReports: CrashReports;
  filePicker: FilePicker;
  files: LocalFiles;
  gallery: Gallery;
  imageResizer: ImageResizer;
  links: SystemLinks;
  locale: Locale;
  location: Location;
  network: Network;
  notifier: Notifier;
  passkeys: Passkeys;
  PdfView: PdfView;
  scanner: Scanner;
  secrets: SecretStore;
  storage: KeyValueStorage;
}
