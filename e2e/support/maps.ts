import { expect } from "./fixtures";
import type { Phone } from "./phone";
import { FIESTA_FIELD } from "./plan";

export const FIESTA_POSITION = { ...FIESTA_FIELD, altitudeM: FIESTA_FIELD.elevationM };

/** A few kilometres of the demo region around the simulated phone. */
export const NEW_AREA_ROUTE =
  "/offline-areas/new?west=13.15&south=53.5&east=13.2&north=53.53&name=Home%20field";

function createZone(name: string, color: string, [lon, lat]: number[], description = "") {
  const offsets = [
    [-0.008, -0.003],
    [0.006, -0.004],
    [0.009, 0.003],
    [-0.005, 0.004],
  ];
  const coordinates = offsets.map(([east, north]) => `${lon + east},${lat + north},0`).join(" ");
  return `<Placemark><name>${name}</name><description><![CDATA[${description}]]></description>
    <Style><PolyStyle><color>${color}</color></PolyStyle></Style>
    <Polygon><outerBoundaryIs><LinearRing><coordinates>${coordinates}</coordinates></LinearRing></outerBoundaryIs></Polygon>
  </Placemark>`;
}

function createKml(name: string, placemarks: string) {
  return `<?xml version="1.0" encoding="UTF-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2"><Document><name>${name}</name>${placemarks}</Document></kml>`;
}

const CLUB_KML = createKml(
  "Club zones",
  `
  ${createZone("Stud farm", "7f0000ff", [13.185, 53.522], "<b>Mares with foals</b> &amp; a riding school.<br>No burner use overhead.")}
  ${createZone("Seed crop", "7f00ffff", [13.165, 53.508])}
  ${createZone("Quarry", "7fff0000", [13.195, 53.506])}
  <Placemark><name>Club field</name><Point><coordinates>13.16,53.52</coordinates></Point></Placemark>
  <Placemark><name>Old orchard</name><Polygon/></Placemark>`
);

function createKmlFile(name: string, text: string) {
  return { buffer: Buffer.from(text), mimeType: "application/vnd.google-earth.kml+xml", name };
}

/** A red, a yellow and a blue polygon, a point, and a polygon without coordinates. */
export const CLUB_FILE = createKmlFile("club.kml", CLUB_KML);
export const MALFORMED_FILE = createKmlFile("zones.kml", CLUB_KML.slice(0, 600));

/** An organiser's file with `zoneCount` red zones in rows of four, the first one over the launch field. */
export function createFiestaFile(zoneCount: number) {
  const zones = Array.from({ length: zoneCount }, (_, index) =>
    createZone(`PZ ${index + 1}`, "7f0000ff", [
      FIESTA_FIELD.lon + (index % 4) * 0.025,
      FIESTA_FIELD.lat - Math.floor(index / 4) * 0.015,
    ])
  );
  return createKmlFile("zones.kml", createKml("Official zones", zones.join("")));
}

/** Returns the drawn tiles whose file is below `directory`, such as "detail/light". */
export function getDrawnTiles(phone: Phone, directory: string) {
  return phone.page.locator(`[data-tile-path^="maps/${directory}/"]`).filter({ visible: true });
}

export function getDrawnZones(phone: Phone) {
  return phone.page.getByTestId("overlay-zone").filter({ visible: true });
}

/** The button is disabled whenever the map settles on new bounds, so a tap can miss it. */
export function startDownload(phone: Phone) {
  return expect(async () => {
    if (phone.page.url().includes("/new")) {
      await phone.tap(/^Download .*B$/);
    }
    await expect(phone.page).toHaveURL(/offline-areas$/, { timeout: 5000 });
  }).toPass({ timeout: 60_000 });
}

export async function downloadHomeArea(phone: Phone) {
  await phone.openRoute(NEW_AREA_ROUTE);
  await startDownload(phone);
  await expect(phone.getText("Ready offline")).toBeVisible({ timeout: 60_000 });
}
