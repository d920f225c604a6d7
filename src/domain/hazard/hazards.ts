import { groupBy, maxBy } from 'es-toolkit';
import {
  type AlertPass,
  LEVEL_BY_SEVERITY,
  type TimedRange,
} from '../alert/effect';
import type { Alert } from '../alert/types';
import type { Bubble } from '../forecast/bubbles';
import { findPointAtDistance } from '../route/schedule';
import type { EpochMs } from '../time/units';
import { getLevelRank, isAtLeast } from './levels';
import type { HazardKind, Level, Risk, WeatherHazardKind } from './types';

/** Where and when a hazard first reaches a level. */
export interface HazardOnset {
  distanceM: number;
  eta: EpochMs;
}

/**
 * A run of consecutive bubbles with a risk of one kind, or one pass through an
 * alert in effect. A run lasts until the first bubble without the risk.
 */
export interface Hazard extends TimedRange {
  kind: HazardKind;
  /** The worst level of the run. */
  level: Level;
  /** In the unit of `Risk.value`. */
  peakValue: number | null;
  /** The bubble at or before `startM`. */
  firstBubble: Bubble;
  peakBubble: Bubble;
  /** The first location of level caution or worse. */
  cautionOnset: HazardOnset | null;
  dangerOnset: HazardOnset | null;
  alert: Alert | null;
}

/** Hazards that cover the same stretch, named by the worst. */
export interface HazardRow {
  hazard: Hazard;
  otherHazards: Hazard[];
}

interface RunEntry {
  bubble: Bubble;
  risk: Risk;
}

function getIntensity({ risk }: RunEntry): number {
  const isLowerWorse = risk.kind === 'ice' || risk.kind === 'fog';
  return risk.value === null ? -Infinity : risk.value * (isLowerWorse ? -1 : 1);
}

function findOnset(run: RunEntry[], level: Level): HazardOnset | null {
  const bubble = run.find(({ risk }) => isAtLeast(risk.level, level))?.bubble;
  return bubble
    ? { distanceM: bubble.distanceFromStartM, eta: bubble.eta }
    : null;
}

function createWeatherHazard(run: RunEntry[], bubbles: Bubble[]): Hazard {
  const firstBubble = run[0].bubble;
  const lastBubble = run[run.length - 1].bubble;
  const endBubble = bubbles[lastBubble.index + 1] ?? lastBubble;
  // The level of a kind never falls as its intensity rises.
  const peak = maxBy(run, getIntensity) ?? run[0];
  return {
    kind: peak.risk.kind,
    level: peak.risk.level,
    peakValue: peak.risk.value,
    startM: firstBubble.distanceFromStartM,
    endM: endBubble.distanceFromStartM,
    startEta: firstBubble.eta,
    endEta: endBubble.eta,
    firstBubble,
    peakBubble: peak.bubble,
    cautionOnset: findOnset(run, 'caution'),
    dangerOnset: findOnset(run, 'danger'),
    alert: null,
  };
}

function createAlertHazard(pass: AlertPass, bubbles: Bubble[]): Hazard {
  const { alert, startM, endM, startEta, endEta } = pass;
  const level = LEVEL_BY_SEVERITY[alert.severity];
  const onset = { distanceM: startM, eta: startEta };
  const firstBubble = findPointAtDistance(bubbles, startM);
  return {
    kind: 'alert',
    level,
    peakValue: null,
    startM,
    endM,
    startEta,
    endEta,
    firstBubble,
    peakBubble: firstBubble,
    cautionOnset: isAtLeast(level, 'caution') ? onset : null,
    dangerOnset: level === 'danger' ? onset : null,
    alert,
  };
}

function listRuns(bubbles: Bubble[]): RunEntry[][] {
  const runs: RunEntry[][] = [];
  const latestRuns = new Map<WeatherHazardKind, RunEntry[]>();
  for (const bubble of bubbles) {
    for (const risk of bubble.risks) {
      const latestRun = latestRuns.get(risk.kind);
      if (latestRun?.at(-1)?.bubble.index === bubble.index - 1) {
        latestRun.push({ bubble, risk });
      } else {
        const run = [{ bubble, risk }];
        runs.push(run);
        latestRuns.set(risk.kind, run);
      }
    }
  }
  return runs;
}

/** In driving order; of two that start together, the worse is first. */
export function groupHazards(
  bubbles: Bubble[],
  alertPasses: AlertPass[],
): Hazard[] {
  return [
    ...listRuns(bubbles).map(run => createWeatherHazard(run, bubbles)),
    ...alertPasses
      .filter(pass => pass.isInEffect)
      .map(pass => createAlertHazard(pass, bubbles)),
  ].sort(
    (first, second) =>
      first.startEta - second.startEta ||
      getLevelRank(second.level) - getLevelRank(first.level),
  );
}

/** `hazards` must be in the order of `groupHazards`. */
export function listHazardRows(hazards: Hazard[]): HazardRow[] {
  const groups = groupBy(hazards, ({ startM, endM }) => `${startM}-${endM}`);
  return Object.values(groups).map(([hazard, ...otherHazards]) => ({
    hazard,
    otherHazards,
  }));
}

/** Of equal levels, the first in driving order. */
export function findWorstHazard(hazards: Hazard[]): Hazard | null {
  return maxBy(hazards, hazard => getLevelRank(hazard.level)) ?? null;
}
