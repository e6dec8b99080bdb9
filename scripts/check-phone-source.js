// Finds what a browser forgives and a phone does not, in the source that the phone app imports:
// text outside <Text>, and built-ins that Hermes lacks. Another entry file can be given.
import { relative, resolve } from "node:path";
import { fileURLToPath } from "node:url";
import ts from "typescript";

const mobile = fileURLToPath(new URL("../mobile", import.meta.url));

/** Hermes has the language's own library up to ES2022, but for Intl and these. */
const KNOWN_LIBRARY = /\/lib\.es(5|201\d|202[0-2])\b(?!\.(intl|sharedmemory))/;
const LACKING = new Set(["FinalizationRegistry"]);
/** What it has besides, or React Native adds. Look a name up in their sources before adding it. */
const PRESENT = new Set([
  "Blob",
  "URL",
  "URLSearchParams",
  "clearInterval",
  "clearTimeout",
  "findLast",
  "findLastIndex",
  "performance",
  "process",
  "queueMicrotask",
  "setInterval",
  "setTimeout",
]);

/** Allowed in a file that asks whether it runs in a browser. */
const BROWSER_OBJECTS = new Set(["document", "navigator", "window"]);
const WEB_GUARD = /Platform\.OS [!=]== "web"/;

const { config } = ts.readConfigFile(`${mobile}/tsconfig.json`, ts.sys.readFile);
const { options } = ts.parseJsonConfigFileContent(config, ts.sys, mobile);
const program = ts.createProgram([resolve(process.argv[2] ?? `${mobile}/index.ts`)], options);
const checker = program.getTypeChecker();

function isLacking(node) {
  if (!ts.isIdentifier(node) || PRESENT.has(node.text)) return false;
  const declarations = checker.getSymbolAtLocation(node)?.declarations ?? [];
  const files = declarations.map((one) => one.getSourceFile().fileName);
  if (files.some((file) => KNOWN_LIBRARY.test(file))) return LACKING.has(node.text);
  // The members of a browser's or Node's object can only be reached through its global name.
  const isMember = node.parent.name === node;
  const isGuarded = BROWSER_OBJECTS.has(node.text) && WEB_GUARD.test(node.getSourceFile().text);
  const library = isMember || isGuarded ? /\/lib\.es/ : /\/lib\.|\/@types\/node\//;
  return files.some((file) => library.test(file));
}

/** React drops an empty string. A `ReactNode` is checked where its text is written. */
function mayBeText(type) {
  const parts = type.isUnion() ? type.types : [type];
  if (parts.some(({ flags }) => flags & ts.TypeFlags.BigInt)) return false;
  const textual = ts.TypeFlags.StringLike | ts.TypeFlags.NumberLike;
  return parts.some(({ flags, value }) => flags & textual && value !== "");
}

function isBareText(node) {
  let { parent } = node;
  if (!parent?.children?.includes(node)) return false;
  const isText = ts.isJsxText(node)
    ? !node.containsOnlyTriviaWhiteSpaces
    : ts.isJsxExpression(node) &&
      node.expression &&
      mayBeText(checker.getTypeAtLocation(node.expression));
  if (!isText) return false;
  while (ts.isJsxFragment(parent) && parent.parent.children) parent = parent.parent;
  return !/(Text|Title)$/.test(parent.openingElement?.tagName.getText() ?? "");
}

function inspect(node) {
  if (ts.isTypeNode(node)) return;
  const fault = isLacking(node) ? "Hermes lacks" : isBareText(node) && "text outside <Text>:";
  if (fault) {
    const file = node.getSourceFile();
    const { line } = file.getLineAndCharacterOfPosition(node.getStart());
    console.error(`${relative(".", file.fileName)}:${line + 1}: ${fault} ${node.getText().trim()}`);
    process.exitCode = 1;
  }
  ts.forEachChild(node, inspect);
}

// Of the schemas, the phone app imports only types.
const sources = program
  .getSourceFiles()
  .filter(
    ({ fileName, text }) => !fileName.includes("/node_modules/") && !text.includes('from "zod"')
  );
sources.forEach(inspect);
console.log(`Read ${sources.length} files of the phone app.`);
