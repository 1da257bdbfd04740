// Remakes both apps' icon and launch picture from mobile/assets/mark.svg: `node dev/draw-icons.ts`.
// The mark is white paths on Android's 108-unit canvas, of which a launcher shows the middle 72.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';
import { ROOT } from './stack/paths.ts';
import { setUp } from './stack/setup.ts';

const ICON_PIXELS = 1024;
const IOS_ASSETS = path.join(ROOT, 'mobile/ios/Sulear/Images.xcassets');
const ANDROID_MARK = path.join(ROOT, 'mobile/android/app/src/main/res/drawable/mark.xml');

const mark = readFileSync(path.join(ROOT, 'mobile/assets/mark.svg'), 'utf8');
writeFileSync(path.join(IOS_ASSETS, 'Mark.imageset/mark.svg'), mark);

const browser = await chromium.launch({ executablePath: setUp('chromium-path') });
const page = await browser.newPage({ viewport: { width: ICON_PIXELS, height: ICON_PIXELS } });
await page.setContent(`${mark}<style>
  body { background: black }
  svg { position: fixed; inset: -25%; width: 150%; height: 150% }
</style>`);
await page.screenshot({ path: path.join(IOS_ASSETS, 'AppIcon.appiconset/icon.png') });

const shapes = (await page.locator('path').all()).map(
  async shape => `
    <path
        android:fillAlpha="${(await shape.getAttribute('fill-opacity')) ?? 1}"
        android:fillColor="#FFFFFF"
        android:pathData="${await shape.getAttribute('d')}" />`,
);
writeFileSync(
  ANDROID_MARK,
  `<!-- Made from mobile/assets/mark.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">${(await Promise.all(shapes)).join('')}
</vector>
`,
);
await browser.close();
