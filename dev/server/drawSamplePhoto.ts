import {readFile} from 'node:fs/promises';
import sharp from 'sharp';

/** Draws a Lucide icon, filled with `fillColour`, on a marble floor as a JPEG. */
export async function drawSamplePhoto(
  iconName: string,
  fillColour: string,
): Promise<Buffer> {
  const iconSvg = await readFile(
    require.resolve(`lucide-static/icons/${iconName}.svg`),
    'utf8',
  );
  const shapes = iconSvg.replace(/^.*?<svg[^>]*>|<\/svg>/gs, '');
  const sceneSvg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="960" height="720">
      <linearGradient id="floor" x2="1" y2="1">
        <stop stop-color="#F1EDE4"/><stop offset="1" stop-color="#C9C2B4"/>
      </linearGradient>
      <radialGradient id="shadow">
        <stop stop-opacity="0.3"/><stop offset="1" stop-opacity="0"/>
      </radialGradient>
      <rect width="960" height="720" fill="url(#floor)"/>
      <path d="M0 170H960M0 580H960M210 0L120 720M750 0L840 720" stroke="#B5AD9D" stroke-width="3"/>
      <ellipse cx="480" cy="520" rx="260" ry="48" fill="url(#shadow)"/>
      <g transform="translate(288 150) scale(16)" stroke-linecap="round" stroke-linejoin="round">
        <g fill="${fillColour}" stroke="${fillColour}" stroke-width="1.6">${shapes}</g>
        <g fill="none" stroke="#FFF" stroke-opacity="0.55" stroke-width="0.35">${shapes}</g>
      </g>
    </svg>`;
  return sharp(Buffer.from(sceneSvg)).jpeg({quality: 90}).toBuffer();
}
