/** Writes all content as files that the importer reads back unchanged. */
import { packTariffs } from '@lajur/core/network';
import { CONTENT_KINDS, CONTENT_PATHS, VEHICLE_CLASSES } from '@lajur/core/schemas';
import type { Content, ContentKind, ContentRecord, Road, Tariff } from '@lajur/core/schemas';
import { getFieldValue, toSnakeCase } from '../db/tables';
import { listExportedColumns } from './tables/columns';
import type { Column } from './tables/columns';
import { formatCsv } from './tables/csv';
import type { CsvValue } from './tables/csv';
import { toClassField } from './tables/header';

const TARIFF_KEY_FIELDS = ['roadId', 'fromGateId', 'toGateId', 'effectiveFrom'] as const;

interface ExportFile {
  name: string;
  text: string;
}

export function formatCell(record: ContentRecord, { field, type }: Column): CsvValue {
  const value = getFieldValue(record, field);
  return value && type.format ? type.format(value) : (value as CsvValue);
}

/** A pair with both published and approximate classes takes two rows. */
function formatTariffTable(tariffs: Tariff[]): string {
  const rows = [false, true].flatMap((approximate) =>
    packTariffs(tariffs.filter((tariff) => Boolean(tariff.approximate) === approximate)).map((row) => [
      ...TARIFF_KEY_FIELDS.map((field) => row[field]),
      ...row.amounts,
      approximate,
    ]),
  );
  const headings = [
    ...TARIFF_KEY_FIELDS.map(toSnakeCase),
    ...VEHICLE_CLASSES.map(toClassField),
    'approximate',
  ];
  return formatCsv(headings, rows.sort());
}

function formatTable(kind: ContentKind, content: Content): string {
  if (kind === 'tariffs') return formatTariffTable(content.tariffs);
  const columns = listExportedColumns(kind);
  return formatCsv(
    columns.map(({ field }) => toSnakeCase(field)),
    content[kind].map((record) => columns.map((column) => formatCell(record, column))),
  );
}

function formatSurveyedLines(roads: Road[]): string {
  const features = roads
    .filter(({ surveyed }) => surveyed)
    .map(({ id, name, geometry }) => ({ type: 'Feature', properties: { road_id: id, name }, geometry }));
  return `${JSON.stringify({ type: 'FeatureCollection', features })}\n`;
}

export function exportContent(content: Content): ExportFile[] {
  return [
    ...CONTENT_KINDS.map((kind) => ({
      name: `${CONTENT_PATHS[kind].slice(1)}.csv`,
      text: formatTable(kind, content),
    })),
    { name: 'lines.geojson', text: formatSurveyedLines(content.roads) },
  ];
}
