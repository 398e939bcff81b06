import * as z from 'zod';
import { t } from '../../i18n';
import type { IntegrationItem } from '../../model/integration';
import { parseCsvTable } from './csv-table';
import { ImportError } from './import-error';
import {
  getLinkName,
  getMapId,
  getPlaceNumber,
  normalizeMapsLink,
} from './maps-link';

const LINK_COLUMN_PATTERN = /^(?:google maps )?(?:url|link)$/;
const TITLE_COLUMN_PATTERN = /^(?:title|name)$/;
const NOTE_COLUMN = 'note';
const JSON_START_PATTERN = /^(?:\{|\[\s*[{\]])/;

const optionalText = z.string().nullish();
const collectionSchema = z.object({ features: z.array(z.unknown()) });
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

function collapseWhitespace(text?: string | null): string | undefined {
  return text?.replace(/\s+/g, ' ').trim() || undefined;
}

/** Null without a Google Maps link, or without anything to call the place by. */
function createPlace(fields: PlaceFields): IntegrationItem | null {
  const webUrl = normalizeMapsLink(fields.link ?? '');
  if (webUrl === null) {
    return null;
  }
  const address = collapseWhitespace(fields.address);
  const title =
    collapseWhitespace(fields.name) ?? address ?? getLinkName(webUrl);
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

function parseGeoJson(text: string): (IntegrationItem | null)[] {
  const collection = collectionSchema.safeParse(parseJson(text));
  if (!collection.success) {
    throw new ImportError('not_places', 'JSON has no features array');
  }
  return collection.data.features.map(parseFeature);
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

function parseSavedList(text: string): (IntegrationItem | null)[] {
  const table = parseCsvTable(text, cells => cells.some(isLinkColumn));
  if (!table) {
    throw new ImportError('not_places', 'no column named URL');
  }
  const { header, rows } = table;
  const linkIndex = header.findIndex(isLinkColumn);
  const titleIndex = findTitleIndex(header);
  return rows.map(row =>
    createPlace({ link: row[linkIndex], name: row[titleIndex] }),
  );
}

/** Reads Takeout's Saved Places.json or a list's CSV, with null for each entry that is no place. */
export function parsePlacesFile(text: string): (IntegrationItem | null)[] {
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
