import { configure } from '@testing-library/react-native';

jest.mock('react-native/Libraries/Modal/Modal', () => jest.requireActual('./NativeModal'));

// The 1 s default is too short for a build or a modal transition on a busy machine.
configure({ asyncUtilTimeout: 10_000 });
