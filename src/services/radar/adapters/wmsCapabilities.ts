import { attempt, range } from 'es-toolkit';
import { XMLParser } from 'fast-xml-parser';
import moment from 'moment';
import { z } from 'zod';
import type { EpochMs } from '../../../domain/time/units';
import { ServiceError } from '../../ServiceError';

/** Only the newest steps of a longer interval are listed. */
const MAX_INTERVAL_STEP_COUNT = 1000;

const INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;

export interface LayerTimes {
  times: EpochMs[];
  /** The run that a forecast layer lists. Null for an observation layer. */
  referenceTime: EpochMs | null;
}

const layerSchema = z.object({
  Name: z.string().optional(),
  Dimension: z
    .array(
      z.object({
        name: z.string(),
        default: z.string().default(''),
        '#text': z.string().default(''),
      }),
    )
    .default([]),
  Layer: z.array(z.unknown()).default([]),
});

type Layer = z.infer<typeof layerSchema>;

const capabilitiesSchema = z.object({
  WMS_Capabilities: z.object({ Capability: layerSchema }),
});

const exceptionSchema = z.object({
  ServiceExceptionReport: z.object({
    ServiceException: z.object({ code: z.string() }),
  }),
});

function parseXml(xml: string): unknown {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    parseTagValue: false,
    processEntities: false,
    isArray: tagName => tagName === 'Layer' || tagName === 'Dimension',
  });
  // With `true`, the parser throws on a truncated document.
  const [, document] = attempt(() => parser.parse(xml, true));
  return document;
}

function listLayers(parent: Layer): Layer[] {
  return parent.Layer.flatMap(value => {
    const layer = layerSchema.safeParse(value).data;
    return layer ? [layer, ...listLayers(layer)] : [];
  });
}

/** Returns NaN unless `text` is a UTC time in ISO 8601. */
function parseInstant(text = ''): EpochMs {
  return INSTANT_PATTERN.test(text) ? Date.parse(text) : NaN;
}

/** `item` is an instant or `start/end/period`. A malformed one gives NaN. */
function parseTimeItem(item: string): EpochMs[] {
  const [startText, endText, periodText] = item.trim().split('/');
  const start = parseInstant(startText);
  if (endText === undefined) {
    return [start];
  }
  const periodMs = moment.duration(periodText).asMilliseconds();
  const lastStep = Math.floor((parseInstant(endText) - start) / periodMs);
  if (!(periodMs > 0 && lastStep >= 0)) {
    return [NaN];
  }
  const firstStep = Math.max(lastStep + 1 - MAX_INTERVAL_STEP_COUNT, 0);
  return range(firstStep, lastStep + 1).map(step => start + step * periodMs);
}

/** Reads the time dimensions of `layerName` from a WMS 1.3.0 GetCapabilities response. */
export function parseLayerTimes(xml: string, layerName: string): LayerTimes {
  const createError = (problem: string) =>
    new ServiceError(
      'invalidResponse',
      `WMS capabilities for layer ${layerName} ${problem}`,
    );

  const document = parseXml(xml);
  const capabilities = capabilitiesSchema.safeParse(document).data;
  if (!capabilities) {
    const exception = exceptionSchema.safeParse(document).data;
    throw createError(
      exception
        ? `report ${exception.ServiceExceptionReport.ServiceException.code}`
        : 'are not a WMS_Capabilities document',
    );
  }

  // GeoServer prefixes a name with its workspace on some endpoints.
  const layer = listLayers(capabilities.WMS_Capabilities.Capability).find(
    ({ Name }) => Name?.split(':').at(-1) === layerName,
  );
  const findDimension = (dimensionName: string) =>
    layer?.Dimension.find(({ name }) => name.toLowerCase() === dimensionName);

  const timeText = findDimension('time')?.['#text'];
  if (timeText === undefined) {
    throw createError('have no time dimension');
  }
  const times = timeText.split(',').filter(Boolean).flatMap(parseTimeItem);
  if (times.some(Number.isNaN)) {
    throw createError('have a malformed time dimension');
  }
  const referenceTime = parseInstant(findDimension('reference_time')?.default);
  return {
    times,
    referenceTime: Number.isNaN(referenceTime) ? null : referenceTime,
  };
}
