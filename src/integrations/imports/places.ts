import * as z from 'zod';
import { t } from '../../i18n';
import type { IntegrationItem } from '../../model/integration';
import { parseCsvTable } from './csv-table';
import { ImportError } from './import-error';
import { checkItemCount } from './import-limits';
import {
  getLinkName,
  getMapId,
  getPlaceNumber,
  normalizeMapsLink,
} from './maps-link';

/** In UTF-16 code units. */
export const MAX_PLACE_TEXT_LENGTH = 300;

const LINK_COLUMN_PATTERN = /^(?:google maps )?(?:url|link)$/;
const TITLE_COLUMN_PATTERN = /^(?:title|name)$/;
const NOTE_COLUMN = 'note';
const JSON_START_PATTERN = /^(?:\{|\[\s*[{\]])/;

const optionalText = z.string().nullish();
/** `z.array` would walk and copy the features before their count is checked. */
const collectionSchema = z.object({
  features: z.custom<unknown[]>(Array.isArray),
});
/** Older exports have the capitalized keys. */
const featureSchema = z.object({
  properties: z.object({
    google_maps_url: optionalText,
    location: z.object({ name: optionalText, address: optionalText }).nullish(),
    'Google Maps URL': optionalText,
    Title: optionalText,
    Location: z
      .object({ 'Business Name': optionalText, Address: optionalText })
      .nullish(),
  }),
});

interface PlaceFields {
  link?: string | null;
  name?: string | null;
  address?: string | null;
}

/** One line of text; undefined when `text` is blank, or too long for a name or an address. */
function normalizeLabel(text?: string | null): string | undefined {
  return text && text.length <= MAX_PLACE_TEXT_LENGTH
    ? text.replace(/\s+/g, ' ').trim() || undefined
    : undefined;
}

/** Null without a Google Maps link, or without anything to call the place by. */
function createPlace(fields: PlaceFields): IntegrationItem | null {
  const webUrl = normalizeMapsLink(fields.link ?? '');
  if (webUrl === null) {
    return null;
  }
  const address = normalizeLabel(fields.address);
  const title =
    normalizeLabel(fields.name) ??
    address ??
    normalizeLabel(getLinkName(webUrl));
  if (title === undefined) {
    return null;
  }
  const mapId = getMapId(webUrl);
  const kind = mapId === undefined ? 'place' : 'map';
  return {
    id: `${kind}:${mapId ?? getPlaceNumber(webUrl) ?? webUrl}`,
    kind,
    title,
    detail: address === title ? undefined : address,
    webUrl,
  };
}

/** Whether an import or the form could have made `item`. */
export function isPlaceValid(item: IntegrationItem): boolean {
  const place = createPlace({ link: item.webUrl, name: item.title });
  return (
    (['id', 'kind', 'title', 'webUrl'] as const).every(
      field => place?.[field] === item[field],
    ) && normalizeLabel(item.detail) === item.detail
  );
}

function parseFeature(feature: unknown): IntegrationItem | null {
  const properties = featureSchema.safeParse(feature).data?.properties;
  if (!properties) {
    return null;
  }
  const { location, Location: olderLocation } = properties;
  return createPlace({
    link: properties.google_maps_url ?? properties['Google Maps URL'],
    name:
      location?.name || properties.Title || olderLocation?.['Business Name'],
    address: location?.address ?? olderLocation?.Address,
  });
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new ImportError('damaged', String(error));
  }
}

function* parseGeoJson(text: string): Iterable<IntegrationItem | null> {
  const collection = collectionSchema.safeParse(parseJson(text));
  if (!collection.success) {
    throw new ImportError('not_places', 'JSON has no features array');
  }
  const { features } = collection.data;
  checkItemCount(features.length);
  for (const feature of features) {
    yield parseFeature(feature);
  }
}

function isLinkColumn(name: string): boolean {
  return LINK_COLUMN_PATTERN.test(name);
}

/** Takeout may translate the header, but it puts the title first. -1 without one. */
function findTitleIndex(header: string[]): number {
  const titleIndex = header.findIndex(name => TITLE_COLUMN_PATTERN.test(name));
  if (titleIndex >= 0 || header.includes(NOTE_COLUMN)) {
    return titleIndex;
  }
  return header.findIndex(name => name !== '' && !isLinkColumn(name));
}

function* parseSavedList(text: string): Iterable<IntegrationItem | null> {
  const table = parseCsvTable(text, cells => cells.some(isLinkColumn));
  if (!table) {
    throw new ImportError('not_places', 'no column named URL');
  }
  const { header, rows } = table;
  const linkIndex = header.findIndex(isLinkColumn);
  const titleIndex = findTitleIndex(header);
  for (const row of rows) {
    yield createPlace({ link: row[linkIndex], name: row[titleIndex] });
  }
}

/** Reads Takeout's Saved Places.json or a list's CSV, with null for each entry that is no place. */
export function parsePlacesFile(
  text: string,
): Iterable<IntegrationItem | null> {
  const content = text.trimStart();
  return JSON_START_PATTERN.test(content)
    ? parseGeoJson(content)
    : parseSavedList(text);
}

/** Turns a pasted link and a name into an item. Maps shares text around its link. */
export const placeEntrySchema = z
  .object({ link: z.string(), name: z.string() })
  .transform((entry, context) => {
    const link = /https?:\/\/\S+/i.exec(entry.link)?.[0] ?? entry.link;
    const place = createPlace({ link, name: entry.name });
    if (place) {
      return [place];
    }
    const field = normalizeMapsLink(link) === null ? 'link' : 'name';
    const message = t(`integrations.places.errors.${field}`);
    context.addIssue({ code: 'custom', path: [field], message });
    return z.NEVER;
  });
