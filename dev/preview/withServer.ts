import {createHttpBackend} from '../../src/api/httpBackend';
import {mailboxAt} from '../mail';
import {files} from './device/disk';
import {toJpeg} from './device/pictures';
import {showPreview} from './showPreview';

const backend = createHttpBackend({baseUrl: location.origin, files});
const readMail = mailboxAt(location.origin);

await showPreview({connection: {backend, readMail, files, toJpeg}});
