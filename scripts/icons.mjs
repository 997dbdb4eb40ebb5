// Cuts Ionicons down to the icons that the source names. Run it after using a new one.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import subsetFont from 'subset-font';
import { projectRoot } from './run.mjs';

process.chdir(projectRoot);
const IONICONS = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';

const quoted = new Set(
  readdirSync('src', { recursive: true })
    .filter((path) => /\.tsx?$/.test(path) && !path.startsWith('domain') && !path.startsWith('storage'))
    .flatMap((path) => readFileSync(`src/${path}`, 'utf8').match(/(?<=['"])[a-z-]+(?=['"])/g) ?? []),
);
const all = JSON.parse(readFileSync(`${IONICONS}/glyphmaps/Ionicons.json`, 'utf8'));
const used = Object.fromEntries(Object.entries(all).filter(([name]) => quoted.has(name)));
const font = await subsetFont(
  readFileSync(`${IONICONS}/Fonts/Ionicons.ttf`),
  String.fromCodePoint(...Object.values(used)),
  {
    targetFormat: 'truetype',
  },
);
writeFileSync('assets/icons.ttf', font);
writeFileSync('src/components/iconGlyphs.json', `${JSON.stringify(used, null, 2)}\n`);
