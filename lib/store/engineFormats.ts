import { z } from 'zod';

import { mergeSamples } from '@/lib/battery/samples';
import { isSameState } from '@/lib/engine/componentStates';
import { INITIAL_ENGINE_STATE } from '@/lib/engine/initialState';
import type { BatterySample } from '@/types/battery';
import { mapComponents } from '@/types/component';
import { engineStateSchema, manualOverrideSchema } from '@/types/engineState';
import type { LogEvent } from '@/types/log';

import { createListFormat, decodeFields, decodeList } from './formatBuilders';
import { encodeLogRow, encodeSampleRow, logRowSchema, sampleRowSchema } from './historyFormats';
import type { DocumentFormat } from './StoredDocument';

export const OVERRIDES_FORMAT = createListFormat(
  'manualOverrides',
  manualOverrideSchema,
  (override) => override.component,
);

const engineFieldsSchema = z.object({
  state: engineStateSchema.omit({ overrides: true }),
  /** Uptime of the snapshot that last changed `state`. */
  changedAt: z.number(),
  nextLogSequence: z.int(),
  /** The user has cleared the log, and the log key may still hold the old events. */
  isLogCleared: z.boolean(),
  hasUnreportedCorruption: z.boolean(),
});
type EngineFields = z.infer<typeof engineFieldsSchema>;

/** The engine's state, with the history that has not yet moved to its own keys in a batch. */
export interface EngineRecord extends EngineFields {
  recentLogEvents: LogEvent[];
  recentSamples: BatterySample[];
}

const { overrides: _overrides, ...INITIAL_STORED_STATE } = INITIAL_ENGINE_STATE;

const INITIAL_FIELDS: EngineFields = {
  state: INITIAL_STORED_STATE,
  changedAt: 0,
  nextLogSequence: 0,
  isLogCleared: false,
  hasUnreportedCorruption: false,
};

const recentRowsSchema = z.object({ recentLogEvents: z.unknown(), recentSamples: z.unknown() });

/** Without its stored state, the engine took each radio that it had turned off for the user's choice. */
function recoverBaselines(
  stored: EngineFields['state'],
  current: EngineFields['state'],
): EngineFields['state'] {
  if (current.bootCount === null) return stored;
  const components = mapComponents((component) => {
    const { baselineState, observedState, pendingCommand } = stored.components[component];
    const record = current.components[component];
    const isUnchanged = isSameState(record.baselineState, pendingCommand?.state ?? observedState);
    return isUnchanged ? { ...record, baselineState } : record;
  });
  const unexplainedOffRadios = stored.bootCount === null ? current.unexplainedOffRadios : [];
  return { ...current, components, unexplainedOffRadios };
}

export const ENGINE_FORMAT: DocumentFormat<EngineRecord> = {
  key: 'engine',
  initialValue: { ...INITIAL_FIELDS, recentLogEvents: [], recentSamples: [] },
  decode: (data) => {
    const fields = decodeFields(engineFieldsSchema, INITIAL_FIELDS, data);
    const rows = recentRowsSchema.parse(data);
    const logEvents = decodeList(logRowSchema, rows.recentLogEvents);
    const samples = decodeList(sampleRowSchema, rows.recentSamples);
    return {
      value: { ...fields.value, recentLogEvents: logEvents.value, recentSamples: samples.value },
      isComplete: fields.isComplete && logEvents.isComplete && samples.isComplete,
    };
  },
  encode: (record) => ({
    ...record,
    recentLogEvents: record.recentLogEvents.map(encodeLogRow),
    recentSamples: record.recentSamples.map(encodeSampleRow),
  }),
  merge: (stored, current) => ({
    state: recoverBaselines(stored.state, current.state),
    changedAt: current.changedAt,
    nextLogSequence: Math.max(stored.nextLogSequence, current.nextLogSequence),
    isLogCleared: stored.isLogCleared || current.isLogCleared,
    hasUnreportedCorruption: stored.hasUnreportedCorruption || current.hasUnreportedCorruption,
    recentLogEvents: current.isLogCleared
      ? current.recentLogEvents
      : stored.recentLogEvents.concat(current.recentLogEvents),
    recentSamples: mergeSamples(stored.recentSamples, current.recentSamples),
  }),
};
