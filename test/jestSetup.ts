import { configure } from '@testing-library/react-native';
import mockSafeAreaContext from 'react-native-safe-area-context/jest/mock';
import { WebSocket } from 'ws';
import { runCleanupTasks } from './cleanup';

// React Native has a global WebSocket; Node 20 does not.
Object.assign(globalThis, { WebSocket });

jest.mock('react-native-safe-area-context', () => mockSafeAreaContext);

configure({ asyncUtilTimeout: 15_000 });

afterEach(runCleanupTasks);
