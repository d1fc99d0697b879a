// `npm run generate:icons`: renders the app icons and launch logos of both platforms from one SVG file.
import {mkdir} from 'node:fs/promises';
import path from 'node:path';
import sharp, {type Sharp} from 'sharp';
import {PROJECT_DIRECTORY} from './projectPaths';

const SOURCE_PATH = path.join(PROJECT_DIRECTORY, 'assets/svg/app-icon.svg');
const IOS_ASSET_DIRECTORY = path.join(PROJECT_DIRECTORY, 'ios/Forkflip/Images.xcassets');
const ANDROID_RESOURCE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'android/app/src/main/res');

const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const IOS_SCALES = [2, 3];

// Sizes in points, before scaling.
const IOS_ICON_SIZE = 1024;
const LAUNCH_LOGO_SIZE = 160;
const LEGACY_ICON_SIZE = 48;
const ADAPTIVE_ICON_VISIBLE_SIZE = 72;
const ADAPTIVE_ICON_MARGIN = 18;

// The range of luminance between the dark parts of the icon (background, forks) and the light part (plate).
const DARK_LUMINANCE = 120;
const LIGHT_LUMINANCE = 235;

function renderSquareIcon(size: number): Sharp {
    return sharp(SOURCE_PATH).resize(size);
}

function renderRoundIcon(size: number): Sharp {
    const circle = `<svg width="${size}" height="${size}"><circle cx="50%" cy="50%" r="50%"/></svg>`;
    return renderSquareIcon(size).composite([{input: Buffer.from(circle), blend: 'dest-in'}]);
}

/** Android tints a themed icon by its alpha channel: the plate is opaque, and the forks are cut out of it. */
async function renderMonochromeIcon(size: number): Promise<Sharp> {
    const gain = 255 / (LIGHT_LUMINANCE - DARK_LUMINANCE);
    const alphaChannel = await renderSquareIcon(size)
        .removeAlpha()
        .greyscale()
        .linear(gain, -DARK_LUMINANCE * gain)
        .toBuffer();
    return sharp({create: {width: size, height: size, channels: 3, background: 'black'}}).joinChannel(alphaChannel);
}

async function addTransparentMargin(image: Sharp, margin: number): Promise<Sharp> {
    const pixels = await image.png().toBuffer();
    return sharp(pixels).extend({top: margin, right: margin, bottom: margin, left: margin, background: 'transparent'});
}

async function writePng(image: Sharp, outputPath: string): Promise<void> {
    await mkdir(path.dirname(outputPath), {recursive: true});
    await image.png({compressionLevel: 9}).toFile(outputPath);
}

async function writeIosImages(): Promise<void> {
    // Xcode derives every other size from this image. The App Store rejects an icon with an alpha channel.
    const icon = renderSquareIcon(IOS_ICON_SIZE).removeAlpha();
    await writePng(icon, `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/AppIcon.png`);
    for (const scale of IOS_SCALES) {
        const logo = renderRoundIcon(LAUNCH_LOGO_SIZE * scale);
        await writePng(logo, `${IOS_ASSET_DIRECTORY}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`);
    }
}

async function writeAndroidImages(density: string, scale: number): Promise<void> {
    const visibleSize = ADAPTIVE_ICON_VISIBLE_SIZE * scale;
    const margin = ADAPTIVE_ICON_MARGIN * scale;
    const foreground = await addTransparentMargin(renderSquareIcon(visibleSize), margin);
    const monochrome = await addTransparentMargin(await renderMonochromeIcon(visibleSize), margin);

    const mipmapDirectory = `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}`;
    const drawableDirectory = `${ANDROID_RESOURCE_DIRECTORY}/drawable-${density}`;
    await writePng(renderRoundIcon(LEGACY_ICON_SIZE * scale), `${mipmapDirectory}/ic_launcher.png`);
    await writePng(foreground, `${mipmapDirectory}/ic_launcher_foreground.png`);
    await writePng(monochrome, `${mipmapDirectory}/ic_launcher_monochrome.png`);
    await writePng(renderRoundIcon(LAUNCH_LOGO_SIZE * scale), `${drawableDirectory}/launch_logo.png`);
}

async function main(): Promise<void> {
    await writeIosImages();
    for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
        await writeAndroidImages(density, scale);
    }
}

main();
