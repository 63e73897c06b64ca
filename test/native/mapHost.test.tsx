import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';

import { nativeMapHost } from '../../src/native/mapHost';

const mockPostMessage = jest.fn();
const mockDownloadAsset = jest.fn();
const mockCloseHandle = jest.fn();

jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ uri: 'assets_generated_map', downloadAsync: mockDownloadAsset }) },
}));

// Like a file in the iOS app bundle: it exists only at its localUri, and cannot be written.
jest.mock('expo-file-system', () => ({
  FileMode: { ReadOnly: 'r' },
  File: class {
    constructor(uri) {
      if (uri !== 'file:///asset') throw new Error(`No file at ${uri}`);
    }
    async text() {
      return '<html></html>';
    }
    open(mode = 'rw') {
      if (mode !== 'r') throw new Error('Read-only file system');
      return {
        offset: 0,
        readBytes(length) {
          return Uint8Array.of(10, 11, 12, 13).slice(this.offset, this.offset + length);
        },
        close: mockCloseHandle,
      };
    }
  },
}));

jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    WebView: function WebView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ postMessage: mockPostMessage }));
      return <View testID="web-view" {...props} />;
    },
  };
});

function renderHost() {
  const props = { ref: createRef(), onMessage: jest.fn(), onTerminate: jest.fn() };
  render(<nativeMapHost.View {...props} />);
  return props;
}

const findWebView = () => screen.findByTestId('web-view');

beforeEach(() => {
  jest.clearAllMocks();
  mockDownloadAsset.mockResolvedValue({ localUri: 'file:///asset' });
});

test('a tile range is read from the bundled file', async () => {
  expect(await nativeMapHost.readTileRange(1, 2)).toEqual(Uint8Array.of(11, 12));
});

test('the file handle is closed after a read', async () => {
  await nativeMapHost.readTileRange(0, 1);

  expect(mockCloseHandle).toHaveBeenCalledTimes(1);
});

test('the page is loaded inline, with an HTTPS origin', async () => {
  renderHost();

  expect((await findWebView()).props.source).toEqual({
    html: '<html></html>',
    baseUrl: expect.stringMatching(/^https:/),
  });
});

test('the WebView navigates only to the page', async () => {
  renderHost();
  const { source, onShouldStartLoadWithRequest } = (await findWebView()).props;

  expect(onShouldStartLoadWithRequest({ url: source.baseUrl })).toBe(true);
  expect(onShouldStartLoadWithRequest({ url: 'https://example.com/' })).toBe(false);
});

test('messages pass in both directions', async () => {
  const { ref, onMessage } = renderHost();

  fireEvent(await findWebView(), 'message', { nativeEvent: { data: 'from page' } });
  act(() => ref.current.postMessage('from app'));

  expect(onMessage).toHaveBeenCalledWith('from page');
  expect(mockPostMessage).toHaveBeenCalledWith('from app');
});

test.each(['renderProcessGone', 'contentProcessDidTerminate', 'error'])(
  '%s ends the page',
  async (eventName) => {
    const { onTerminate } = renderHost();

    fireEvent(await findWebView(), eventName);

    expect(onTerminate).toHaveBeenCalledTimes(1);
  },
);

test('a page that cannot be read is reported', async () => {
  mockDownloadAsset.mockRejectedValue(new Error('No space left on device'));
  const { onTerminate } = renderHost();

  await waitFor(() => expect(onTerminate).toHaveBeenCalledTimes(1));
});
