import { createTranslator } from '../../../i18n/createTranslator';
import { readEarlierDurations } from '../../../lib/assessment/readCsv';
import { measurePhrases, summarizeReading } from '../../../lib/assessment/readingMetrics';
import { ReadingTimer } from '../../../lib/assessment/readingTimer';
import { createResultsView } from '../../../lib/assessment/resultsView';
import { getResultBaseName, writeCsv } from '../../../lib/assessment/writeCsv';
import { writeReport } from '../../../lib/assessment/writeReport';
import { parseBody } from '../../support/text';

const { t } = createTranslator('en');

function timeReading(body, tapTimesMs) {
  const { phrases } = parseBody(body);
  const timer = new ReadingTimer('id', phrases, 0);
  tapTimesMs.forEach((timeMs) => timer.closePhrase(timeMs));
  const session = timer.createSession('stopped');
  return { phrases, session, measures: measurePhrases(session, phrases) };
}

function createView(reading, extras) {
  return createResultsView(
    {
      ...reading,
      phraseCount: reading.phrases.length,
      language: 'en',
      miscues: new Map(),
      earlierDurations: null,
      ...extras,
    },
    t,
  );
}

describe('summarizeReading', () => {
  const { measures } = timeReading('{今日|きょう}は、あめです。', [9000, 10_000, 12_000]);

  it('gives Japanese rates without the title', () => {
    expect(summarizeReading(measures, new Map(), 'ja')).toEqual({
      totalMs: 12_000,
      ratePerMinute: 140,
      moraePerMinute: 140,
      accuracyPercent: 100,
    });
  });

  it('gives words a minute for English', () => {
    expect(
      summarizeReading(timeReading('I like big cats.', [1000, 3000]).measures, new Map(), 'en'),
    ).toMatchObject({ ratePerMinute: 120, moraePerMinute: null });
  });

  it('leaves a skipped phrase out of the rate', () => {
    expect(summarizeReading(measures, new Map([[1, 'skipped']]), 'ja').ratePerMinute).toBe(120);
  });

  it.each([
    ['misread', 50],
    ['skipped', 50],
    ['helped', 50],
    ['self_corrected', 100],
  ])('counts a %s phrase as %i%% accuracy', (miscue, expected) => {
    expect(summarizeReading(measures, new Map([[1, miscue]]), 'ja').accuracyPercent).toBe(expected);
  });

  it('gives no rate when only the title was read', () => {
    expect(summarizeReading(measures.slice(0, 1), new Map(), 'ja')).toMatchObject({
      ratePerMinute: null,
      accuracyPercent: null,
    });
  });
});

describe('writeCsv', () => {
  it('writes the five columns with a BOM, quoting, CRLF and the footer', () => {
    const { session } = timeReading('He said "hi", ok\n=1+1\n＠あ', [1000.4, 2000.6, 2500, 3000]);
    expect(writeCsv(session).split('\r\n')).toEqual([
      '\uFEFFphrase_no,text,start_ms,end_ms,duration_ms',
      '0,"だい",0,1000,1000',
      '1,"He said ""hi"", ok",1000,2001,1001',
      '2,"\'=1+1",2001,2500,499',
      '3,"\'＠あ",2500,3000,500',
      '"±100 ms",,,,',
      '',
    ]);
  });

  it('names the file by title and local time', () => {
    expect(getResultBaseName('1/2', { startedAt: new Date(2027, 0, 8, 9, 5).toISOString() })).toBe(
      '1_2_20270108-0905',
    );
  });
});

describe('readEarlierDurations', () => {
  const { phrases, session } = timeReading('あ,い。\n=1+1', [1000, 2500, 2900]);
  const readDurations = (csv) => [...readEarlierDurations(Buffer.from(csv), phrases).values()];

  it.each([
    ['as exported', writeCsv(session)],
    [
      'with semicolons, LF and no BOM',
      'phrase_no;text;start_ms;end_ms;duration_ms\n0;だい;0;1000;1000\n1;あ,い。;1000;2500;1500\n2;=1+1;2500;2900;400',
    ],
    [
      'with tabs and CR',
      'phrase_no\ttext\tduration_ms\r0\tだい\t1000\r1\tあ,い。\t1500\r2\t=1+1\t400',
    ],
    [
      'with a title, blank rows and added columns',
      'Term 1; class 2\n\nnote,Phrase_No,text,duration_ms,x\n,0,だい,1000,a\n,,,,\nok,1,"あ,い。",1500,b\n,2,\'=1+1,400,\n,Total,,2900,',
    ],
    [
      'with formatted numbers',
      'phrase_no,text,duration_ms\n0,だい,"1,000"\n1,"あ,い。",1 500\n2.0,=1+1,400.00',
    ],
  ])('reads a file %s', (_name, csv) => {
    expect(readDurations(csv)).toEqual([1000, 1500, 400]);
  });

  it.each([
    ['csv_not_utf8', [0x82, 0xbe, 0x82, 0xa2]],
    ['csv_no_readings', 'name,age\nA,7'],
    ['csv_other_text', 'phrase_no,text,duration_ms\n0,べつの本,1000'],
    ['csv_invalid_duration', 'phrase_no,text,duration_ms\n0,だい,1.5'],
    ['csv_repeated_phrase', 'phrase_no,text,duration_ms\n0,だい,1000\n0,だい,900'],
  ])('refuses with %s', (code, csv) => {
    expect(() => readDurations(csv)).toThrow(code);
  });
});

describe('results', () => {
  const reading = timeReading('One <b>. Two.', [1000, 3000, 4000]);

  it('compares only the phrases that both readings have', () => {
    const view = createView(reading, {
      earlierDurations: new Map([
        [0, 900],
        [1, 2600],
      ]),
    });
    expect([0, 1, 2].map((index) => view.getRow(index).change)).toEqual([
      '100 ms longer',
      '600 ms shorter',
      null,
    ]);
    expect(view.figures.at(-1).value).toBe('500 ms shorter');
  });

  it('gives the longest bar to the most time per character', () => {
    const view = createView(timeReading('Extraordinarily. Go.', [100, 3100, 4100]));
    expect([1, 2].map((index) => view.getRow(index).barFraction)).toEqual([0.4, 1]);
  });

  it('keeps user text as text in the report', () => {
    const heading = {
      title: '<i>',
      readerCode: '<u>',
      startedAt: reading.session.startedAt,
      language: 'en',
    };
    const html = writeReport(heading, createView(reading), t);
    expect(html.match(/&lt;\w&gt;/g)).toEqual(['&lt;i&gt;', '&lt;i&gt;', '&lt;u&gt;', '&lt;b&gt;']);
  });
});
