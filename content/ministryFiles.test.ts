import { getLineLengthKm, locatePosition, projectOnLine, addStarterLines } from '@lajur/core/geo';
import { buildTollNetwork, indexById, toChainageKm } from '@lajur/core/network';
import { beforeAll, expect, it } from 'vitest';
import { describeWithPublicData, readPublicFile } from '../dev/testing/publicData';
import { loadStarterContent } from '../dev/testing/starterContent';
import { toChangedContent } from '../service/src/lib/import/draft';
import { planImport } from '../service/src/lib/import/planImport';

const LINE_FILES = ['lines-operating-2023.geojson', 'lines-construction-2022.geojson'];
const starterContent = await loadStarterContent();

function planPublicFiles(names, content = starterContent, options = {}) {
  return planImport(names.map(readPublicFile), content, options, Date.parse('2026-12-01'));
}

async function importLines(names) {
  const { roads } = toChangedContent((await planPublicFiles(names)).changes);
  return { ...starterContent, roads: [...indexById([...starterContent.roads, ...roads]).values()] };
}

/** Locates each of the ministry's rest areas on a network, and on starter lines, built without it. */
function countLocatedRestAreas(content, isExcluded = (site, other) => site === other) {
  return content.restAreas
    .filter(({ type }) => type !== 'unknown')
    .filter((restArea) => {
      const restAreas = content.restAreas.filter((other) => !isExcluded(restArea, other));
      const network = buildTollNetwork(addStarterLines({ ...content, restAreas, tariffRows: [] }));
      const [location] = locatePosition(network, restArea).candidates;
      return location?.road.id === restArea.roadId && Math.abs(location.kmMarker - restArea.kmMarker) <= 1;
    }).length;
}

describeWithPublicData("the publishers' JSON files on the starter content", () => {
  let surveyedContent;
  beforeAll(async () => {
    surveyedContent = await importLines(LINE_FILES);
  });

  it.each([
    [LINE_FILES[0], 66],
    [LINE_FILES[1], 19],
  ])('matches every road of %s', async (name, roadCount) => {
    const plan = await planPublicFiles([name]);
    expect(plan).toMatchObject({ errors: [], warnings: [], unknownNames: [] });
    expect(plan.changes).toHaveLength(roadCount);
  });

  it.each(LINE_FILES)('shortens no road with %s', async (name) => {
    const { roads } = await importLines([name]);
    const shortenedRoads = roads.filter(
      (road, index) =>
        getLineLengthKm(road.geometry.coordinates) <
        getLineLengthKm(starterContent.roads[index].geometry.coordinates) - 0.5,
    );
    expect(shortenedRoads.map(({ id }) => id)).toEqual([]);
  });

  it('changes nothing when the lines are imported again', async () => {
    expect((await planPublicFiles(LINE_FILES, surveyedContent)).changes).toEqual([]);
  });

  it('gives lines of the same length in either order of the files', async () => {
    const { roads } = await importLines([...LINE_FILES].reverse());
    expect(roads.map(({ geometry }) => getLineLengthKm(geometry.coordinates))).toEqual(
      surveyedContent.roads.map(({ geometry }) => expect.closeTo(getLineLengthKm(geometry.coordinates), 0)),
    );
  });

  it('passes the gates of each surveyed road in km order', () => {
    const gatesOutOfOrder = surveyedContent.roads
      .filter(({ surveyed }) => surveyed)
      .flatMap((road) => {
        const points = surveyedContent.gates
          .filter(({ roadId, lat }) => roadId === road.id && lat !== null)
          .map((gate) => ({
            id: gate.id,
            chainageKm: toChainageKm(road, gate.kmMarker),
            ...projectOnLine(road.geometry.coordinates, gate),
          }))
          .filter(({ offsetKm }) => offsetKm < 1);
        return points.filter((point) =>
          points.some((other) => other.chainageKm > point.chainageKm && other.alongKm < point.alongKm - 0.2),
        );
      });
    expect(gatesOutOfOrder).toEqual([]);
  });

  it('locates at least 90% of the 91 rest areas within 1 km on surveyed lines', () => {
    expect(countLocatedRestAreas(surveyedContent) / 91).toBeGreaterThanOrEqual(0.9);
  });

  it('locates as many rest areas as docs/sources.md states', () => {
    const isSameStop = (site, other) =>
      site.roadId === other.roadId && Math.abs(site.kmMarker - other.kmMarker) <= 1;
    const getCounts = (content) => [
      countLocatedRestAreas(content),
      countLocatedRestAreas(content, isSameStop),
    ];
    expect({ surveyed: getCounts(surveyedContent), starter: getCounts(starterContent) }).toEqual({
      surveyed: [89, 85],
      starter: [90, 86],
    });
  });

  it('finds every usable rest area of the ministry in the starter content, unchanged', async () => {
    const plan = await planPublicFiles(['rest-areas-java-2022.geojson']);
    expect(plan).toMatchObject({ changes: [], unchangedCount: 90, errors: [], unknownNames: [] });
  });

  it("reads every step of BMKG's response", async () => {
    const plan = await planPublicFiles(['bmkg-forecast.json'], starterContent, {
      road: 'Jagorawi',
      segment: 'Gunung Putri',
    });
    const { forecasts } = toChangedContent(plan.changes);
    expect(forecasts).toHaveLength(22);
    expect(forecasts[0]).toMatchObject({ time: '2024-12-14T00:00:00.000Z', condition: 'rain', tempC: 25 });
  });
});
