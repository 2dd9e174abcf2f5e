import { spawnSync } from 'node:child_process';

/** One family from each font package that the test images are drawn with. */
const REQUIRED_FAMILIES = ['Liberation Sans', 'DejaVu Serif', 'Inter', 'URW Gothic'];

const installedFamilies = spawnSync('fc-list', [':', 'family'], { encoding: 'utf8' }).stdout?.split(/[,\n]/) ?? [];
const missingFamilies = REQUIRED_FAMILIES.filter(family => !installedFamilies.includes(family));

export const NEEDS_FONTS = missingFamilies.length > 0 ? `fc-list does not find the fonts ${missingFamilies.join(', ')}` : undefined;
