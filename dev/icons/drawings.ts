import { MARK } from '../../src/theme/mark';
import { gradient, palettes } from '../../src/theme/palettes';

const { box, stroke, thread } = MARK;
const { cx, cy, r } = MARK.bead;

/** Android's vectors have no circle. */
const BEAD = `M${cx - r} ${cy}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`;

const ANDROID = 'xmlns:android="http://schemas.android.com/apk/res/android"';
const NOTE = '<!-- Drawn by dev/commands/icons.ts. -->';

function markPaths(color: string): string {
  return `<path d="${thread}" fill="none" stroke="${color}" stroke-width="${stroke}" stroke-linecap="round"/>
  <path d="${BEAD}" fill="${color}"/>`;
}

export function markSvg(size: number, color: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 ${box} ${box}">
  ${markPaths(color)}
</svg>
`;
}

/** The mark on the gradient. `rounding` is a percentage of the side. */
export function iconSvg(rounding: number): string {
  return `<svg viewBox="0 0 96 96">
  <linearGradient id="ground" x2="1" y2="1">
    <stop stop-color="${gradient.start}"/><stop offset="1" stop-color="${gradient.end}"/>
  </linearGradient>
  <rect width="96" height="96" rx="${rounding}%" fill="url(#ground)"/>
  <g transform="translate(16 16)">${markPaths(palettes.light.onGradient)}</g>
</svg>`;
}

/** An Android drawable of `size` dp, with a mark of `markSize` dp in its middle. */
export function markDrawable(size: number, markSize: number, color: string): string {
  const viewport = (box * size) / markSize;
  const margin = (viewport - box) / 2;
  return `${NOTE}
<vector ${ANDROID}
    android:width="${size}dp"
    android:height="${size}dp"
    android:viewportWidth="${viewport}"
    android:viewportHeight="${viewport}">
    <group android:translateX="${margin}" android:translateY="${margin}">
        <path
            android:pathData="${thread}"
            android:strokeColor="${color}"
            android:strokeWidth="${stroke}"
            android:strokeLineCap="round" />
        <path android:pathData="${BEAD}" android:fillColor="${color}" />
    </group>
</vector>
`;
}

export const GRADIENT_DRAWABLE = `${NOTE}
<shape ${ANDROID}>
    <gradient android:angle="315" android:startColor="${gradient.start}" android:endColor="${gradient.end}" />
</shape>
`;
