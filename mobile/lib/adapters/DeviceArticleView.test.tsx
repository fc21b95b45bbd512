/** Runs the adapter on the library's JavaScript half, and fires the events of its native half. */
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, NativeModules } from 'react-native';

const resolveNavigation = jest.fn();
// The library looks its native module up on import.
NativeModules.RNCWebViewModule = { shouldStartLoadWithLockIdentifier: resolveNavigation };
const { DeviceArticleView } = jest.requireActual('./DeviceArticleView');

const ARTICLE_URL = 'https://news.example/article';
const onProgress = jest.fn();
const onError = jest.fn();

const getNativeView = () => screen.UNSAFE_getByType('RNCWebView');

function fireNativeEvent(name, nativeEvent) {
  fireEvent(getNativeView(), name, { nativeEvent, persist: jest.fn(), isDefaultPrevented: () => false });
}

/** Resolves to whether the web view may load the request. */
async function requestNavigation(request) {
  fireNativeEvent('shouldStartLoadWithRequest', { ...request, lockIdentifier: 1 });
  // The library calls Linking asynchronously.
  await act(async () => undefined);
  return resolveNavigation.mock.lastCall[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(Linking.canOpenURL).mockResolvedValue(true);
  render(<DeviceArticleView url={ARTICLE_URL} onProgress={onProgress} onError={onError} />);
});

test('loads the article', async () => {
  expect(getNativeView().props.newSource.uri).toBe(ARTICLE_URL);
  expect(await requestNavigation({ url: ARTICLE_URL, isTopFrame: true })).toBe(true);
});

test.each(['javaScriptEnabled', 'allowsLinkPreview'])('sets %s to false', (propName) => {
  expect(getNativeView().props[propName]).toBe(false);
});

test.each([
  'javascript:alert(1)',
  'intent://scan#Intent;end',
  'tel:110',
  'market://details?id=app',
  'http://news.example/',
  'file:///data/photo.jpg',
])('neither loads %s nor passes it to another app', async (url) => {
  expect(await requestNavigation({ url })).toBe(false);
  expect(Linking.openURL).not.toHaveBeenCalled();
});

test('loads a link to another host as its source, so it cannot act as a universal link', async () => {
  const request = { url: 'https://video.example/watch', isTopFrame: true };
  expect(await requestNavigation(request)).toBe(false);
  expect(getNativeView().props.newSource.uri).toBe(request.url);
  expect(await requestNavigation(request)).toBe(true);
});

test('loads an embedded frame from another host in place', async () => {
  expect(await requestNavigation({ url: 'https://video.example/embed', isTopFrame: false })).toBe(true);
  expect(getNativeView().props.newSource.uri).toBe(ARTICLE_URL);
});

test.each([
  ['https://other.example/', 'https://other.example/'],
  ['intent://scan#Intent;end', ARTICLE_URL],
])('after a new-window link to %s shows %s', (targetUrl, expectedUrl) => {
  fireNativeEvent('openWindow', { targetUrl });
  expect(getNativeView().props.newSource.uri).toBe(expectedUrl);
});

test('reports an error when the article redirects to http', async () => {
  await requestNavigation({ url: 'http://news.example/article' });
  expect(onError).toHaveBeenCalled();
});

test('keeps a loaded article when a link on it is blocked', async () => {
  fireNativeEvent('loadingFinish', { url: ARTICLE_URL });
  await requestNavigation({ url: 'http://other.example/', isTopFrame: true });
  expect(onError).not.toHaveBeenCalled();
});

test.each([
  ['loadingError', { code: -2, description: 'net::ERR_NAME_NOT_RESOLVED' }],
  ['httpError', { statusCode: 404 }],
  ['renderProcessGone', { didCrash: true }],
  ['contentProcessDidTerminate', {}],
])('reports %s as an error', (name, nativeEvent) => {
  fireNativeEvent(name, nativeEvent);
  expect(onError).toHaveBeenCalled();
});

test('reports progress', () => {
  fireNativeEvent('loadingProgress', { progress: 0.4 });
  expect(onProgress).toHaveBeenCalledWith(0.4);
});
