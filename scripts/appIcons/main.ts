import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {colors} from '../../src/utils/theme';
import {renderIcon, type IconStyle} from './renderIcon';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const ANDROID_DIRECTORY = 'android/app/src/main/res';
const IOS_DIRECTORY = 'ios/PilgrimGateFinder/Images.xcassets';

const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const IOS_SCALES = [1, 2, 3];
const LAUNCH_LOGO_SIZE_DP = 120;

const STYLES = {
  iosIcon: {archScale: 0.66, archColor: colors.gold, background: 'square'},
  legacyIcon: {archScale: 0.56, archColor: colors.gold, background: 'circle'},
  // Inside the 66 dp circle of the 108 dp canvas that every mask keeps.
  adaptiveIcon: {archScale: 0.42, archColor: colors.gold, background: 'none'},
  notification: {archScale: 0.92, archColor: colors.text, background: 'none'},
  launchLogo: {archScale: 1, archColor: colors.gold, background: 'none'},
} satisfies Record<string, IconStyle>;

const ANDROID_ICONS = [
  ['mipmap', 'ic_launcher', 48, STYLES.legacyIcon],
  ['mipmap', 'ic_launcher_foreground', 108, STYLES.adaptiveIcon],
  ['drawable', 'ic_notification', 24, STYLES.notification],
  ['drawable', 'launch_logo', LAUNCH_LOGO_SIZE_DP, STYLES.launchLogo],
] as const;

async function writeIcon(
  relativePath: string,
  sizePx: number,
  style: IconStyle,
): Promise<void> {
  const outputPath = path.join(ROOT_DIRECTORY, relativePath);
  await mkdir(path.dirname(outputPath), {recursive: true});
  await writeFile(outputPath, await renderIcon(sizePx, style));
  console.log(`${relativePath}: ${sizePx} px`);
}

async function main(): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    for (const [resourceType, name, sizeDp, style] of ANDROID_ICONS) {
      await writeIcon(
        `${ANDROID_DIRECTORY}/${resourceType}-${density}/${name}.png`,
        sizeDp * scale,
        style,
      );
    }
  }

  // Xcode derives every other size from this one.
  await writeIcon(
    `${IOS_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
    1024,
    STYLES.iosIcon,
  );
  for (const scale of IOS_SCALES) {
    await writeIcon(
      `${IOS_DIRECTORY}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
      LAUNCH_LOGO_SIZE_DP * scale,
      STYLES.launchLogo,
    );
  }
}

main();
