import { Platform } from 'react-native';

import { timing } from '../../src/adapters/timing';

test('reads a frame timestamp as the end of the frame on iOS only', () => {
  expect(timing.isFrameStampedAtEnd).toBe(Platform.OS === 'ios');
});
