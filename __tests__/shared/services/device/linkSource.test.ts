import { addEventListener } from 'expo-linking';
import { addNotificationResponseReceivedListener } from 'expo-notifications';
import { addListener as addQuickActionListener } from 'expo-quick-actions';
import { AppState } from 'react-native';

import { deviceLinkSource } from '@/shared/services/device/linkSource';
import { callLastListener } from '@/test/callLastListener';

const FOCUS_URL = 'app://session/focus';

/** Like the native module, holds the latest URL until it is cleared. */
let mockLatestUrl: string | null = null;
const mockRemove = jest.fn();

jest.mock('expo-constants', () => jest.requireActual('@/test/fakes/fakeExpoConstants'));
jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(() => ({ remove: mockRemove })),
  getLinkingURL: () => mockLatestUrl,
  clearInitialURL: () => (mockLatestUrl = null),
}));
jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: mockRemove })),
}));
jest.mock('expo-quick-actions', () => ({ addListener: jest.fn(() => ({ remove: mockRemove })) }));

function subscribeToLinks(launchUrl: string | null = null) {
  mockLatestUrl = launchUrl;
  jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove: mockRemove });
  const urls: string[] = [];
  const unsubscribe = deviceLinkSource.subscribe((url) => urls.push(url));
  return { urls, unsubscribe };
}

test('the launch link is delivered during the subscription', () => {
  expect(subscribeToLinks(FOCUS_URL).urls).toEqual([FOCUS_URL]);
});

test('the launch link is not delivered again on a return to the app', () => {
  const { urls } = subscribeToLinks(FOCUS_URL);
  callLastListener(AppState.addEventListener, 'active');
  expect(urls).toEqual([FOCUS_URL]);
});

test('a link to the running app is delivered once', () => {
  const { urls } = subscribeToLinks();
  mockLatestUrl = FOCUS_URL;
  callLastListener(addEventListener, { url: FOCUS_URL });
  callLastListener(AppState.addEventListener, 'active');
  expect(urls).toEqual([FOCUS_URL]);
});

test('a link that created a new Android activity is delivered without a url event', () => {
  const { urls } = subscribeToLinks();
  mockLatestUrl = FOCUS_URL;
  callLastListener(AppState.addEventListener, 'active');
  expect(urls).toEqual([FOCUS_URL]);
});

test('a quick action is delivered as its URL', () => {
  const { urls } = subscribeToLinks();
  callLastListener(addQuickActionListener, { id: FOCUS_URL, title: 'Focus' });
  expect(urls).toEqual([FOCUS_URL]);
});

test('a notification tap is delivered as the link to the current session', () => {
  const { urls } = subscribeToLinks();
  callLastListener(addNotificationResponseReceivedListener, {});
  expect(urls).toEqual(['stillpond://session/current']);
});

test('unsubscribing removes every native listener', () => {
  subscribeToLinks().unsubscribe();
  expect(mockRemove).toHaveBeenCalledTimes(4);
});
