import {createMailbox} from '../mail';
import {createMemoryBackend} from '../memory/createMemoryBackend';
import {SAMPLE_EXPERT_EMAILS} from '../samples/accounts';
import {seed} from '../samples/seed';
import {files} from './device/disk';
import {toJpeg} from './device/pictures';
import {showPreview} from './showPreview';
import {simulator} from './simulator';

const {deliver, readMail} = createMailbox();
const backend = createMemoryBackend({files, expertEmails: SAMPLE_EXPERT_EMAILS, onMail: deliver});
const connection = {backend, readMail, files, toJpeg};

// The samples pass through the phone's disk.
simulator.setState({diskFull: false});
await seed(connection);
await showPreview({connection, onAdvance: () => backend.advance()});
