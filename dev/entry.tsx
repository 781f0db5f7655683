import { Platform } from 'react-native';
import { start } from '@/start';
import { DevPanel } from './panel/DevPanel';
import { withSwitches, type DeviceAdapters } from './withSwitches';

const adapters: DeviceAdapters =
  Platform.OS === 'web' ? require('./browser').browserAdapters : require('@/platform').phoneAdapters;

start(withSwitches(adapters), <DevPanel />);
