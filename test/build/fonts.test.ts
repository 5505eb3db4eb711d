import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { FONTS } from '../../src/theme/typography';

const FONT_DIRECTORY = join(__dirname, '../../assets/fonts');

const fontFiles = readdirSync(FONT_DIRECTORY).map((fileName) => readFileSync(join(FONT_DIRECTORY, fileName)));

test.each(Object.values(FONTS))('%s is a name that one bundled font declares', (fontName) => {
  // A font's name table is in UTF-16BE.
  const encodedName = Buffer.from(fontName, 'utf16le').swap16();

  expect(fontFiles.filter((fontFile) => fontFile.includes(encodedName))).toHaveLength(1);
});
