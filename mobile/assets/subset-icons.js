// Writes a copy of the icon font that holds only the icons that the source names, with their
// outlined forms. The whole font is 200 KB gzipped, over a quarter of the web app's first load.
const { mkdirSync, readdirSync, readFileSync, renameSync, writeFileSync } = require("node:fs");
const { dirname, join } = require("node:path");
const subsetFont = require("subset-font");

const VENDOR = "@expo/vector-icons/build/vendor/react-native-vector-icons";
const SOURCE_FOLDERS = ["admin", "components", "navigation", "screens"];

function quotedWords() {
  return SOURCE_FOLDERS.map((folder) => join(__dirname, "..", folder))
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => join(folder, file)))
    .filter((file) => /\.tsx?$/.test(file))
    .flatMap((file) => readFileSync(file, "utf8").match(/(?<=")[a-z0-9-]+(?=")/g) ?? []);
}

async function writeSubset(target) {
  const glyphs = new Map(Object.entries(require(`${VENDOR}/glyphmaps/Ionicons.json`)));
  const names = [...new Set(quotedWords())].flatMap((word) => [word, `${word}-outline`]);
  const text = String.fromCodePoint(...names.flatMap((name) => glyphs.get(name) ?? []));
  const font = readFileSync(require.resolve(`${VENDOR}/Fonts/Ionicons.ttf`));
  // Renamed into place, so that another build never reads half a font.
  const draft = `${target}.${process.pid}`;
  mkdirSync(dirname(target), { recursive: true });
  writeFileSync(draft, await subsetFont(font, text, { targetFormat: "truetype" }));
  renameSync(draft, target);
}

void writeSubset(process.argv[2]);
