// React Compiler moves a callback that captures nothing to a module-level `_temp` function, even
// out of a worklet. Calling it on the UI thread crashes a phone, but works in Jest and a browser.
import { globSync, readFileSync } from 'node:fs';

/** A bundle holds each worklet's source as a string, which starts with the captured names. */
const WORKLET_HEADER = /\(function (\w+)\([^)]*\)\{const\[([\w$,]+)\]=this\.__closure/g;
const EXTRACTED_CALLBACK_NAME = /\b_temp\d*\b/;

for (const bundlePath of globSync('dist/_expo/static/js/*/*.hbc')) {
  const headers = [...readFileSync(bundlePath, 'latin1').matchAll(WORKLET_HEADER)];
  if (headers.length === 0) throw new Error(`WORKLET_HEADER matches nothing in ${bundlePath}`);
  for (const [, workletName, capturedNames = ''] of headers) {
    if (EXTRACTED_CALLBACK_NAME.test(capturedNames)) {
      throw new Error(
        `worklet ${workletName} captures a callback that is not a worklet; move that code into a module-level worklet`,
      );
    }
  }
}
