import { Platform } from 'react-native';

// With this flag, `Animated` jumps to the final value. Otherwise its frames
// would update components from timers, outside act().
Object.defineProperty(Platform, 'isDisableAnimations', { value: true });
