import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createSchedule } from '../testing/phoneHelpers';

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'voltnap-simulate-'));
afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

function simulateFile(filePath) {
  return spawnSync('npm', ['run', '--silent', 'simulate', '--', filePath], { encoding: 'utf8' });
}

function simulateText(text) {
  const filePath = join(temporaryDirectory, 'scenarios.json');
  writeFileSync(filePath, text);
  return simulateFile(filePath);
}

function simulateScenario(given, steps) {
  return simulateText(JSON.stringify([{ name: 'report', given, steps }]));
}

it('prints the snapshots of the example file', () => {
  const [{ snapshots }] = JSON.parse(simulateFile('dev/simulate/example.json').stdout);
  expect(snapshots).toMatchObject([
    { engineState: 'saving', components: { mobileData: 'off', wifi: 'on' } },
  ]);
});

it.each([
  ['begins', '2027-03-27T22:30:00Z', '2027-03-28T05:00:00.000Z'],
  ['ends', '2027-10-30T22:30:00Z', '2027-10-31T06:00:00.000Z'],
])(
  'ends a night window at 07:00 local time on the day that DST %s',
  (_name, startAt, expectedAt) => {
    const given = {
      startAt,
      timeZone: 'Europe/Berlin',
      schedules: [createSchedule('night')],
      rules: { mobileData: { scheduleIds: ['night'] } },
    };
    const { stdout } = simulateScenario(given, [
      { setScreenState: 'off' },
      { advanceSeconds: 36_000 },
      { takeSnapshot: true },
    ]);
    expect(JSON.parse(stdout)[0].snapshots[0].log.at(-1)).toMatchObject({
      reason: 'night ended',
      at: expectedAt,
    });
  },
);

it.each([
  ['a value out of range', { setBatteryPct: 120 }, 'Scenario "report", step 1, setBatteryPct: '],
  ['an unknown step', { setVolume: 3 }, 'Scenario "report", step 1: Unrecognized key: "setVolume"'],
  [
    'two keys in a step',
    { setCharging: true, setBatteryPct: 5 },
    'step 1: A step must have exactly one key',
  ],
])('names the scenario and the step of %s', (_name, step, expectedMessage) => {
  const result = simulateScenario({}, [{ advanceSeconds: 1 }, step]);
  expect(result).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining(expectedMessage),
  });
});

it('names a file that is not JSON', () => {
  expect(simulateText('[{')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('scenarios.json'),
  });
});

it('reports a schedule that the app refuses, and goes on', () => {
  const saveSchedule = createSchedule('interval', { intervalMinutes: 5, syncSeconds: 600 });
  const result = simulateScenario({}, [{ saveSchedule }]);
  expect(result).toMatchObject({
    status: 0,
    stderr: expect.stringContaining('step 0 had no effect'),
  });
});
