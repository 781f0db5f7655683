// What Metro does for `global.css` on a phone: Tailwind's native output, compiled and handed to NativeWind.
import { execFileSync } from 'node:child_process';
import { Platform } from 'react-native';
import { StyleSheet } from 'react-native-css-interop';
import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';

const css = execFileSync('npx', ['tailwindcss', '--input', 'global.css'], {
  env: { ...process.env, NATIVEWIND_OS: Platform.OS },
  stdio: ['ignore', 'pipe', 'ignore'],
});
StyleSheet.registerCompiled(cssToReactNativeRuntime(css, { inlineRem: 16 }));
// Under Jest, NativeWind leaves it to the test to give React Native's components their className.
require('react-native-css-interop/dist/runtime/components');
