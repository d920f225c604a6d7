import { isPlainObject, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { SEVERITIES, type Alert } from '../../../domain/alert/types';
import type { Polygon } from '../../../domain/geo/types';
import { getFallbackEnd, timeSchema } from './alertTimes';
import { parsePolygons } from './parsePolygons';

const CREDIT = 'National Weather Service';

/** One entry of the NWS feed. Its area is known even if its alert is malformed. */
export interface NwsMessage {
  /** Null when the entry is malformed. */
  alert: Omit<Alert, 'polygons'> | null;
  /** Null for the alerts, about 80%, that are issued for zones. */
  polygons: Polygon[] | null;
  zoneUrls: string[];
  /** Such as "WYZ110". The first two letters are the state. */
  zoneCodes: string[];
}

const stringsSchema = z.array(z.string()).catch([]);

/** The fields that decide whether and where an entry applies. */
const envelopeSchema = z.object({
  id: z.string().catch(''),
  status: z.string().catch(''),
  messageType: z.string().catch(''),
  affectedZones: stringsSchema,
  geocode: z.object({ UGC: stringsSchema }).catch({ UGC: [] }),
  references: z.array(z.object({ identifier: z.string() })).catch([]),
});

const featureSchema = z
  .object({
    geometry: z.unknown().optional(),
    properties: z.custom<object>(isPlainObject).catch({}),
  })
  .catch({ properties: {} });

const alertSchema = z.object({
  id: z.string().min(1),
  event: z.string().min(1),
  severity: z.enum(SEVERITIES).catch('Unknown'),
  headline: z.string().catch(''),
  description: z.string().catch(''),
  instruction: z.string().catch(''),
  effective: timeSchema.nullish(),
  onset: timeSchema.nullish(),
  expires: timeSchema.nullish(),
  ends: timeSchema.nullish(),
});

const NON_ACTUAL_STATUSES = ['Test', 'Exercise', 'System', 'Draft'];

function parseAlert(properties: unknown): NwsMessage['alert'] {
  const fields = alertSchema.safeParse(properties).data;
  const onset = fields?.onset ?? fields?.effective ?? null;
  if (!fields || onset === null) {
    return null;
  }
  return {
    id: fields.id,
    event: fields.event,
    severity: fields.severity,
    headline: fields.headline || fields.event,
    text: [fields.description, fields.instruction].filter(Boolean).join('\n\n'),
    credit: CREDIT,
    onset,
    ends: fields.ends ?? getFallbackEnd(onset, fields.expires),
  };
}

export function getZoneCode(zoneUrl: string): string {
  return zoneUrl.slice(zoneUrl.lastIndexOf('/') + 1);
}

function parseEntry(feature: unknown) {
  const { geometry, properties } = featureSchema.parse(feature);
  const envelope = envelopeSchema.parse(properties);
  const { affectedZones, geocode } = envelope;
  const message: NwsMessage = {
    alert: parseAlert(properties),
    polygons: parsePolygons(geometry),
    zoneUrls: affectedZones,
    zoneCodes: [...geocode.UGC, ...affectedZones.map(getZoneCode)],
  };
  return { envelope, message };
}

/**
 * Drops test messages, cancellations and each message that later ones replace
 * in all its zones. An update or a cancellation can cover part of an alert.
 */
export function parseNwsMessages(features: unknown[]): NwsMessage[] {
  const entries = features
    .map(parseEntry)
    .filter(({ envelope }) => !NON_ACTUAL_STATUSES.includes(envelope.status));

  const replacedZoneCodesById = new Map<string, string[]>();
  for (const { envelope, message } of entries) {
    // A malformed update leaves its predecessor in effect.
    for (const { identifier } of message.alert ? envelope.references : []) {
      const zoneCodes = replacedZoneCodesById.get(identifier) ?? [];
      replacedZoneCodesById.set(
        identifier,
        zoneCodes.concat(message.zoneCodes),
      );
    }
  }

  const currentMessages = entries
    .filter(({ envelope, message }) => {
      const replacedCodes = replacedZoneCodesById.get(envelope.id);
      const isReplaced =
        replacedCodes &&
        message.zoneCodes.every(code => replacedCodes.includes(code));
      return envelope.messageType !== 'Cancel' && !isReplaced;
    })
    .map(({ message }) => message);
  return uniqBy(currentMessages, message => message.alert?.id ?? message);
}
