import { fireEvent } from '@testing-library/react-native';

/** The fields of a responder event that React Native's Pressability reads. */
const TOUCH_EVENT = { persist() {}, currentTarget: { measure() {} }, nativeEvent: {} };

/** Goes through Pressability, which a `pressIn` event bypasses. */
export function startTouch(element) {
  fireEvent(element, 'responderGrant', TOUCH_EVENT);
}

export function endTouch(element) {
  fireEvent(element, 'responderRelease', TOUCH_EVENT);
}
