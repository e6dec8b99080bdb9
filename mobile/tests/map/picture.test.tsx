import { act, screen } from "@testing-library/react-native";
import { AreaMap } from "@/components/map/AreaMap";
import { VenuePicture } from "@/components/venue/VenuePicture";
import { VenueRow } from "@/components/venue/VenueRow";
import { AA_CONTRAST, contrastRatio } from "@/theme/contrast";
import { openApp, show } from "../support/app";
import { aVenue } from "../support/fixtures";
import { createStandIn } from "../support/standIn";
import { HIDDEN, layOut, OUTLINES } from "./support";

const venue = aVenue();
const land = () => screen.queryByTestId("land", HIDDEN);
const photo = () => screen.queryByTestId("venue-photo", HIDDEN);

function openCity({ outlines = OUTLINES, city } = {}) {
  const venues = [venue, aVenue({ district: "Çiğli" })];
  return openApp({ server: createStandIn({ venues, outlines }), city });
}

async function showPicture(fields) {
  await show(<VenuePicture venue={{ ...venue, ...fields }} />);
  layOut(screen.getByTestId("venue-picture", HIDDEN));
}

it("names the district and its neighbour readably, whichever city is chosen", async () => {
  await openCity({ city: "istanbul" });
  await showPicture();
  for (const name of ["ALSANCAK", "ÇİĞLİ"]) {
    const { style } = screen.getByText(name, HIDDEN).props;
    const { color, backgroundColor } = Object.assign({}, ...style.flat(2));
    expect(contrastRatio(color, backgroundColor)).toBeGreaterThanOrEqual(AA_CONTRAST);
  }
});

it.each([
  ["in a city without outlines", { outlines: {} }, {}],
  ["far from every outline", {}, { lat: 38.9 }],
])("keeps the drawing %s", async (_, city, fields) => {
  await openCity(city);
  await showPicture(fields);
  expect(land()).toBeNull();
});

it("drops a broken photo for the map, and still tries the next venue's", async () => {
  await openCity();
  await showPicture({ photo_urls: ["https://example.com/a.jpg"] });
  expect(land()).toBeNull();
  await act(async () => photo().props.onError({ nativeEvent: { error: "404" } }));
  expect([photo(), land()]).toEqual([null, expect.anything()]);
  screen.rerender(<VenuePicture venue={{ ...venue, photo_urls: ["https://example.com/b.jpg"] }} />);
  expect(photo()).not.toBeNull();
});

it("tells branches apart in rows, which draw no map", async () => {
  await openCity();
  const branches = [
    { address: "Gül Sokak 4" },
    { branch: "Liman" },
    { near_neighbourhood: "Kültür" },
  ];
  await show(branches.map((fields, key) => <VenueRow key={key} venue={aVenue(fields)} />));
  for (const landmark of ["Gül Sokak 4", "Liman", "near Kültür"])
    expect(screen.getByText(`${landmark} · Alsancak`)).toBeOnTheScreen();
  expect(screen.queryByTestId("land", HIDDEN)).toBeNull();
});

it("lights an area's districts, and only those", async () => {
  await openCity();
  await show(<AreaMap city="izmir" chosen={["Çiğli"]} />);
  layOut(screen.getByTestId("area-map"), 360, 180);
  const ground = (name) =>
    Object.assign({}, ...screen.getByText(name, HIDDEN).props.style.flat(2)).backgroundColor;
  expect(contrastRatio(ground("ÇİĞLİ"), "#000000")).toBeGreaterThan(
    contrastRatio(ground("ALSANCAK"), "#000000")
  );
});
