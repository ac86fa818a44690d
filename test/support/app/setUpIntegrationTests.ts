import { configure } from '@testing-library/react-native';
import { Platform } from 'react-native';

jest.mock('react-native/Libraries/Modal/Modal', () => jest.requireActual('./NativeModal'));

// Animations end at once. Otherwise their frames would update React from timers, outside act().
Object.defineProperty(Platform, 'isDisableAnimations', { value: true });

// react-native-modal calls these two methods of a deprecated export, whose getter logs a warning.
Object.defineProperty(jest.requireActual('react-native'), 'InteractionManager', {
  value: { createInteractionHandle: () => 1, clearInteractionHandle() {} },
});

// The 1 s default is too short for a build or a modal transition on a busy machine.
configure({ asyncUtilTimeout: 10_000 });
