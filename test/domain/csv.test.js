import * as fc from 'fast-check';

import { buildCsvHeader, buildCsvRows } from '../../src/domain/csv';
import { buildSessionFileName } from '../../src/domain/exportFileNames';
import { parseCsv } from '../support/parseCsv';
import { buildRecord } from '../support/records';

function buildCsv(tableName, recordOptions) {
  return buildCsvHeader(tableName) + buildCsvRows(tableName, [buildRecord(recordOptions)]);
}

test('writes the trials file with a BOM, CRLF, one decimal and empty nulls', () => {
  const prefix = 'session-0,P007,pvtb,2027-01-11T07:42:10.000+01:00';
  expect(buildCsv('trials', { responses: [285.432, 400, 'early', 'timeout'] })).toBe(
    '\uFEFFsession_id,participant,protocol,started_at,trial_index,isi_ms,rt_ms,outcome\r\n' +
      `${prefix},1,2000,285.4,valid\r\n${prefix},2,2000,400.0,lapse\r\n` +
      `${prefix},3,2000,,falseStart\r\n${prefix},4,2000,,timeout\r\n`,
  );
});

test('writes the documented columns of the sessions file', () => {
  expect(buildCsv('sessions', { responses: [250, 300, 400] })).toBe(
    '\uFEFFsession_id,participant,protocol,started_at,ended_at,local_start_time,status,' +
      'planned_duration_sec,actual_duration_ms,trials,valid_count,mean_rt,median_rt,sd_rt,' +
      'fastest10_mean,slowest10_mean,mean_reciprocal,lapses,false_starts,timeouts,' +
      'performance_score,lapse_probability,slowest10_mean_reciprocal,time_on_task_slope,' +
      'isi_min_ms,isi_max_ms,lapse_ms,false_start_ms,timeout_ms,feedback,frame_interval_ms,' +
      'delayed_onset_count,handler_timestamp_count,device_info,app_version,note\r\n' +
      'session-0,P007,pvtb,2027-01-11T07:42:10.000+01:00,2027-01-11T07:45:10.000+01:00,07:42:10,' +
      'completed,180,180000,3,2,316.6667,300,76.3763,250,400,3.2778,1,0,0,0.6667,0.3333,2.5,,' +
      '1000,4000,355,100,30000,true,16.67,0,0,Test phone,1.0.0,\r\n',
  );
});

test('writes the documented columns of the timing file', () => {
  expect(buildCsv('timing', { responses: [250.5, 'timeout'] })).toBe(
    '\uFEFFsession_id,trial_index,stimulus_at_ms,response_at_ms,timestamp_source,frame_interval_ms,is_onset_delayed\r\n' +
      'session-0,1,3000.0,3250.5,os,16.67,false\r\nsession-0,2,6000.0,,,16.67,false\r\n',
  );
});

test('writes a negative statistic as a number', () => {
  const responses = Array.from({ length: 10 }, (_, index) => 250 + 10 * index);
  expect(parseCsv(buildCsv('sessions', { responses }))[0].time_on_task_slope).toMatch(
    /^-\d+\.\d{1,4}$/,
  );
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\tx', '\rx'])(
  'prefixes the note %j with an apostrophe',
  (note) => {
    expect(parseCsv(buildCsv('sessions', { note }))[0].note).toBe(`'${note}`);
  },
);

test('returns any label and note unchanged through an independent parser', () => {
  const characterArbitrary = fc.oneof(
    fc.constantFrom('"', ',', '\r', '\n', '\r\n', ' ', '=', "'", ';', 'ü', '李', '😴'),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
  );
  const textArbitrary = fc.string({ unit: characterArbitrary });
  const addApostrophe = (text) => ('=+-@\t\r'.includes(text[0]) ? `'${text}` : text);

  fc.assert(
    fc.property(textArbitrary, textArbitrary, (participant, note) => {
      const options = { participant, note, responses: [250] };
      const expected = { participant: addApostrophe(participant) };
      expect(parseCsv(buildCsv('trials', options))).toMatchObject([expected]);
      expect(parseCsv(buildCsv('sessions', options))).toMatchObject([
        { ...expected, note: addApostrophe(note) },
      ]);
    }),
    { examples: [['A,"B"', 'First line\nSecond line']], numRuns: 300 },
  );
});

test('names a session file after its local start time', () => {
  expect(buildSessionFileName(buildRecord({ utcOffsetMin: -570 }).session)).toBe(
    'pvt_pvtb_20270110-2112.csv',
  );
});
