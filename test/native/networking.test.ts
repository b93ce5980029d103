// Runs the HTTP backend on React Native's XMLHttpRequest, driven by the native module's events.
import {DeviceEventEmitter, NativeModules} from 'react-native';
import {Unreachable} from '../../src/api/backend';
import {createHttpBackend} from '../../src/api/httpBackend';
import {localFiles} from '../../src/device/native/localFiles';
import {flushPromises, isIos} from './support/nativeModules';

// The preset does not install React Native's XMLHttpRequest, FormData, URL and AbortController.
jest.mock('axios', () => {
  require('react-native/Libraries/Core/setUpXHR');
  return jest.requireActual('axios');
});

const {sendRequest, abortRequest} = NativeModules.Networking;
const backend = createHttpBackend({baseUrl: 'https://files.example.com', files: localFiles});
const params = {id: 'f1'};
const IOS_REQUEST_ID = 7;

function uploadReport(options: object) {
  const file = {path: 'outbox/r1.pdf', mimeType: 'application/pdf'};
  return backend.upload('uploadReport', {params, body: {id: 'r1'}}, {file, ...options});
}

/** Returns the sent request's id, which JavaScript assigns on Android and native code on iOS. */
async function acceptRequest(): Promise<number> {
  await flushPromises();
  const [sendArguments] = sendRequest.mock.calls;
  if (isIos) {
    const [, onRequestCreated] = sendArguments;
    onRequestCreated(IOS_REQUEST_ID);
    return IOS_REQUEST_ID;
  }
  const [, , requestId] = sendArguments;
  return requestId;
}

function emitResponse(requestId: number, status: number, contentType: string, body: Buffer) {
  const headers = {'Content-Type': contentType};
  DeviceEventEmitter.emit('didReceiveNetworkResponse', [requestId, status, headers]);
  DeviceEventEmitter.emit('didReceiveNetworkData', [requestId, body.toString('base64')]);
}

function emitCompletion(requestId: number, errorMessage: string | null = null) {
  DeviceEventEmitter.emit('didCompleteNetworkResponse', [requestId, errorMessage]);
}

describe('upload', () => {
  it('reports the bytes sent', async () => {
    const onProgress = jest.fn();
    const upload = uploadReport({onProgress});
    const requestId = await acceptRequest();
    DeviceEventEmitter.emit('didSendNetworkData', [requestId, 4_096, 10_000]);
    expect(onProgress).toHaveBeenCalledWith(4_096);

    emitCompletion(requestId, 'Connection reset');
    await expect(upload).rejects.toThrow(Unreachable);
  });

  it('cancels the native request when its signal aborts', async () => {
    const controller = new AbortController();
    const upload = uploadReport({signal: controller.signal});
    const requestId = await acceptRequest();
    controller.abort();

    await expect(upload).rejects.toThrow(Unreachable);
    expect(abortRequest).toHaveBeenCalledWith(requestId);
  });
});

describe('download', () => {
  const bytes = Uint8Array.from({length: 256}, (_, index) => index);

  it('returns every byte value unchanged', async () => {
    const download = backend.download('downloadReport', {params}, {});
    const requestId = await acceptRequest();
    emitResponse(requestId, 200, 'application/pdf', Buffer.from(bytes));
    emitCompletion(requestId);

    expect(await download).toEqual(bytes);
  });

  it('rejects a partial body when the connection drops after status 200', async () => {
    const download = backend.download('downloadReport', {params}, {});
    const requestId = await acceptRequest();
    emitResponse(requestId, 200, 'application/pdf', Buffer.from(bytes.subarray(0, 10)));
    emitCompletion(requestId, 'The network connection was lost.');

    await expect(download).rejects.toThrow(Unreachable);
  });

  it('decodes a problem document from the binary body', async () => {
    const problem = {type: 'about:blank', title: 'Not Found', status: 404, code: 'not_found'};
    const download = backend.download('downloadReport', {params}, {});
    const requestId = await acceptRequest();
    emitResponse(requestId, 404, 'application/problem+json', Buffer.from(JSON.stringify(problem)));
    emitCompletion(requestId);

    await expect(download).rejects.toMatchObject({code: 'not_found'});
  });
});
