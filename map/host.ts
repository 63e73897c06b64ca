import type { HostMessage, PageMessage } from './messages';

declare const ReactNativeWebView: { postMessage(message: string): void };

export function postToHost(message: PageMessage): void {
  ReactNativeWebView.postMessage(JSON.stringify(message));
}

export function addHostListener(listener: (message: HostMessage) => void): void {
  const handleEvent = (event: Event): void => listener(JSON.parse((event as MessageEvent).data));
  // Android dispatches on `document` and iOS on `window`. Neither event bubbles.
  document.addEventListener('message', handleEvent);
  window.addEventListener('message', handleEvent);
}
