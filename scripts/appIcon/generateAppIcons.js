// Renders lark.svg into the iOS and Android app icons and launch screens.
const path = require('node:path');
const sharp = require('sharp');

const MARK_PATH = path.join(__dirname, 'lark.svg');
const IOS_DIRECTORY = path.join(
  __dirname,
  '../../ios/Cardlark/Images.xcassets',
);
const ANDROID_DIRECTORY = path.join(
  __dirname,
  '../../android/app/src/main/res',
);

const ACCENT = '#C8431B';
const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

const IOS_ICONS = [
  {
    file: path.join(IOS_DIRECTORY, 'AppIcon.appiconset/AppIcon.png'),
    size: 1024,
    markRatio: 0.7,
    isOpaque: true,
  },
  ...[2, 3].map(scale => ({
    file: path.join(
      IOS_DIRECTORY,
      `LaunchMark.imageset/LaunchMark@${scale}x.png`,
    ),
    size: 160 * scale,
    markRatio: 1,
  })),
];

const ANDROID_ICONS = Object.entries(ANDROID_SCALES).flatMap(
  ([density, scale]) => {
    const directory = path.join(ANDROID_DIRECTORY, `mipmap-${density}`);
    return [
      {
        file: path.join(directory, 'ic_launcher.png'),
        size: 48 * scale,
        markRatio: 0.7,
        isOpaque: true,
      },
      // A launcher may mask all but a 66 dp circle of the 108 dp layer.
      {
        file: path.join(directory, 'ic_launcher_foreground.png'),
        size: 108 * scale,
        markRatio: 0.48,
      },
    ];
  },
);

const writeIcon = async ({file, size, markRatio, isOpaque}) => {
  const mark = await sharp(MARK_PATH)
    .resize(Math.round(size * markRatio))
    .toBuffer();
  const background = isOpaque ? ACCENT : 'transparent';
  const icon = sharp({
    create: {width: size, height: size, channels: 4, background},
  }).composite([{input: mark}]);

  // The App Store refuses an icon with an alpha channel.
  await (isOpaque ? icon.removeAlpha() : icon).toFile(file);
};

[...IOS_ICONS, ...ANDROID_ICONS].forEach(writeIcon);
