import { configure } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import mockSafeAreaContext from 'react-native-safe-area-context/jest/mock';
import { WebSocket } from 'ws';
import { runCleanupTasks } from './cleanup';

// React Native has a global WebSocket; Node 20 does not.
Object.assign(globalThis, { WebSocket });

jest.mock('react-native-safe-area-context', () => mockSafeAreaContext);

configure({ asyncUtilTimeout: 15_000 });

// With reduced motion, no animation frame updates a component after a test's last action.
jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(true);

afterEach(runCleanupTasks);

// The store batches notifications into an animation frame, which must run before the teardown.
afterAll(() => new Promise(resolve => requestAnimationFrame(resolve)));
