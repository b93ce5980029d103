import {useIsQueued} from '../../hooks/useSending';
import type {ScreenProps} from '../../navigation/types';
import {QueuedFile} from './QueuedFile';
import {ReceivedFile} from './ReceivedFile';

/** One route from Submit on: it turns into the received file by itself. */
export function FileDetailScreen(props: ScreenProps<'FileDetail'>) {
  const {fileId} = props.route.params;
  const Stage = useIsQueued(fileId) ? QueuedFile : ReceivedFile;
  return <Stage key={fileId} {...props} />;
}
