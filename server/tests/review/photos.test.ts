import { MAX_PHOTO_BYTES } from "@pulse/domain/rules/review";
import sharp from "sharp";
import { expect, test } from "vitest";
import { times } from "../support";
import { refusal, startReview, upload } from "./support";

const picture = (width = 40, height = 30) =>
  sharp({ create: { width, height, channels: 3, background: "#c9541b" } });

async function startWithVenue(partial) {
  const { world, reviewer } = await startReview();
  return { world, reviewer, venue: await world.addVenue(partial) };
}

test("a photo is turned upright, shrunk, stripped of metadata and served to anyone", async () => {
  const { world, reviewer, venue } = await startWithVenue();
  const file = await picture(4000, 3000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Artist: "Photographer" }, IFD3: { GPSLatitude: "38/1 25/1 0/1" } })
    .jpeg()
    .toBuffer();
  expect(file.includes("Photographer")).toBe(true);

  await upload(reviewer, venue, file);

  const [url] = (await world.nobody.get(`/venues/${venue.id}`)).body.photo_urls;
  const { headers, raw } = await world.nobody.get(url);
  expect(headers).toMatchObject({
    "content-type": "image/webp",
    "cache-control": "public, max-age=31536000, immutable",
  });
  const { width, height, exif, xmp, icc } = await sharp(raw).metadata();
  expect({ width, height, exif, xmp, icc }).toEqual({ width: 960, height: 1280 });
  expect(raw.includes("Photographer")).toBe(false);
});

test.each(["png", "webp"])("a small %s keeps its size", async (format) => {
  const { world, reviewer, venue } = await startWithVenue();
  const file = await picture().toFormat(format).toBuffer();
  const [url] = (await upload(reviewer, venue, file, `image/${format}`)).body.venue.photo_urls;
  expect(await sharp((await world.nobody.get(url)).raw).metadata()).toMatchObject({ width: 40 });
});

const SVG = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
const NO_IMAGE = [422, "not_an_image"];

test.each([
  ["text", async () => Buffer.from("hello"), NO_IMAGE],
  ["an empty file", async () => Buffer.alloc(0), NO_IMAGE],
  ["an SVG", async () => Buffer.from(SVG), NO_IMAGE],
  ["a GIF", () => picture().gif().toBuffer(), NO_IMAGE],
  [
    "half a JPEG",
    async () => (await picture(900, 900).jpeg().toBuffer()).subarray(0, 2000),
    NO_IMAGE,
  ],
  ["too many pixels", () => picture(10_000, 5001).jpeg().toBuffer(), [422, "too_many_pixels"]],
  ["too many bytes", async () => Buffer.alloc(MAX_PHOTO_BYTES + 1), [413, "too_large"]],
])("%s is refused", async (_, makeFile, expected) => {
  const { world, reviewer, venue } = await startWithVenue();
  expect(refusal(await upload(reviewer, venue, await makeFile()))).toEqual(expected);
  expect(await world.rows("photos")).toEqual([]);
});

test("a request with another type of body, or with none, is refused", async () => {
  const { reviewer, venue } = await startWithVenue();
  expect((await upload(reviewer, venue, '"/etc/hostname"', "application/json")).status).toBe(415);
  expect(refusal(await reviewer.post(`/review/venues/${venue.id}/photos`))).toEqual(NO_IMAGE);
});

test("a venue takes ten photos and no more, also when they arrive together", async () => {
  const { world, reviewer, venue } = await startWithVenue();
  const file = await picture().jpeg().toBuffer();
  const answers = await times(11, () => upload(reviewer, venue, file));
  expect(answers.filter(({ status }) => status !== 200).map(refusal)).toEqual([
    [422, "too_many_photos"],
  ]);
  expect((await world.nobody.get(`/venues/${venue.id}`)).body.photo_urls).toHaveLength(10);
});

test("a removed photo is gone, whether uploaded or imported, and imports are told", async () => {
  const { world, reviewer, venue } = await startWithVenue({
    photo_urls: ["https://example.com/a.jpg"],
  });
  const added = await upload(reviewer, venue, await picture().jpeg().toBuffer());
  const [imported, uploaded] = added.body.venue.photo_urls;
  const remove = (url) => reviewer.delete(`/review/venues/${venue.id}/photos`, { url });

  expect((await remove(uploaded)).body.venue.photo_urls).toEqual([imported]);
  expect(refusal(await world.nobody.get(uploaded))).toEqual([404, "not_found"]);
  expect(refusal(await remove(uploaded))).toEqual([404, "not_found"]);
  await remove(imported);
  expect(await world.rows("venues")).toMatchObject([
    { photo_urls: "[]", edited: '["photo_urls"]' },
  ]);
});
