import {execFileSync} from 'node:child_process';
import {Platform} from 'react-native';
import {registerCSS, setupAllComponents} from 'react-native-css-interop/test';

let css: string | undefined;

/** Makes `className` resolve as in a phone build. NativeWind disables that under Jest. */
export function registerNativeStyles(): void {
  css ??= execFileSync('npx', ['tailwindcss', '--input', 'global.css'], {
    encoding: 'utf8',
    env: {...process.env, NATIVEWIND_OS: Platform.OS},
    stdio: 'pipe',
  });
  setupAllComponents();
  registerCSS(css, {inlineRem: 16});
}
