import { Platform } from 'react-native';
import type { Adapters } from '@/hooks/useAdapters';
import { start } from '@/start';
import { DevPanel } from './panel/DevPanel';
import { withSwitches } from './withSwitches';

const adapters: Adapters =
  Platform.OS === 'web' ? require('./browser').browserAdapters : require('@/platform').phoneAdapters;

start(withSwitches(adapters), <DevPanel />);
