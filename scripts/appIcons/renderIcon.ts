import {readFileSync} from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import {colors} from '../../src/utils/theme';

export interface IconStyle {
  /** The arch's size as a fraction of the icon's size. */
  archScale: number;
  archColor: string;
  background: 'none' | 'circle' | 'square';
}

const ARCH_SVG = readFileSync(path.join(__dirname, 'arch.svg'), 'utf8');

const BACKGROUND_ELEMENTS: Record<IconStyle['background'], string> = {
  none: '',
  circle: `<circle cx="50%" cy="50%" r="46%" fill="${colors.header}"/>`,
  square: `<rect width="100%" height="100%" fill="${colors.header}"/>`,
};

/** Returns a square PNG with the arch at its centre. */
export function renderIcon(sizePx: number, style: IconStyle): Promise<Buffer> {
  const offsetPx = (sizePx * (1 - style.archScale)) / 2;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}">
      ${BACKGROUND_ELEMENTS[style.background]}
      <g color="${style.archColor}" transform="translate(${offsetPx} ${offsetPx}) scale(${style.archScale})">
        ${ARCH_SVG}
      </g>
    </svg>`;
  const image = sharp(Buffer.from(svg.trim()));
  // The App Store rejects an icon that has an alpha channel.
  return (style.background === 'square' ? image.removeAlpha() : image)
    .png()
    .toBuffer();
}
