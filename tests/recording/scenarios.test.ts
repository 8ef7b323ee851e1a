import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import scenarios from '../fixtures/recording-scenarios.json';

function runReplay(filePath) {
  return spawnSync('npm', ['run', '--silent', 'replay', '--', filePath], { encoding: 'utf8' });
}

/** Converts times to instants and sorts, since visits match in any order. */
function normalizeVisits(visits) {
  const getSortKey = (visit) => `${visit.placeName} ${visit.localDate} ${visit.arrivedAt}`;
  return visits
    .map((visit) => ({
      ...visit,
      ...(visit.arrivedAt && { arrivedAt: Date.parse(visit.arrivedAt) }),
      ...(visit.leftAt && { leftAt: Date.parse(visit.leftAt) }),
    }))
    .sort((left, right) => getSortKey(left).localeCompare(getSortKey(right)));
}

describe('npm run replay', () => {
  let results;
  beforeAll(() => {
    results = JSON.parse(runReplay('tests/fixtures/recording-scenarios.json').stdout);
  });

  test.each(scenarios.map((scenario, index) => ({ ...scenario, index })))(
    '$name',
    ({ expected: { visits, ...expectedFields }, index }) => {
      expect(normalizeVisits(results[index].visits)).toMatchObject(normalizeVisits(visits));
      expect(results[index]).toEqual(expect.objectContaining(expectedFields));
    },
  );

  test.each([
    ['timestamp', { type: 'enter', placeName: 'Office', timestamp: 'Monday' }],
    ['placeName', { type: 'deletePlace', placeName: 'Gym', timestamp: '2026-03-02T08:00:00Z' }],
  ])('exits non-zero and names an invalid %s', (fieldName, event) => {
    const directory = mkdtempSync(join(tmpdir(), 'daymark-replay-'));
    const filePath = join(directory, 'trace.json');
    writeFileSync(filePath, JSON.stringify([{ ...scenarios[0], events: [event] }]));
    const { status, stdout, stderr } = runReplay(filePath);
    rmSync(directory, { recursive: true });

    expect({ status, stdout }).toEqual({ status: 1, stdout: '' });
    expect(stderr).toContain(`events[0].${fieldName}`);
  });
});
