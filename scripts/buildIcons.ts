import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { IMAGES } from './icons/artwork';
import { ROOT_DIRECTORY } from './paths';

for (const { fileName, size, svg } of IMAGES) {
  const image = new Resvg(svg, { fitTo: { mode: 'width', value: size } }).render();
  writeFileSync(path.join(ROOT_DIRECTORY, 'assets/images', fileName), image.asPng());
}
