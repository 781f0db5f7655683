import { phoneAdapters } from './platform';
import { start } from './start';

start(phoneAdapters);
