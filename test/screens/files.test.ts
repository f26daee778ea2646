import { readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { advanceTime, getModalLayers, getTopLayer, pressControls, renderApp } from './support/app';
import { files } from './support/file-system';
import { seedClub } from './support/seed';
import { saveFile } from '@/hooks/files';

const readFixture = (name) => readFileSync(`test/fixtures/import/${name}`);

function stubPickedFile(name, bytes) {
  const uri = `file:///cache/DocumentPicker/${name}`;
  files.set(uri, bytes);
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ name, uri, size: bytes.length }] });
}

/** The fixture workbook, with whitespace appended to its first worksheet. */
function createPaddedWorkbook(paddingBytes) {
  const entries = unzipSync(new Uint8Array(readFixture('club.xlsx')));
  const path = 'xl/worksheets/sheet1.xml';
  return zipSync({
    ...entries,
    [path]: new Uint8Array(strToU8(strFromU8(entries[path]) + ' '.repeat(paddingBytes))),
  });
}

function getSharedFile() {
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  return { uri, mimeType, contents: files.get(uri) };
}

beforeEach(() => {
  files.clear();
  seedClub();
});

describe('roster import', () => {
  async function pickRosterFile() {
    await renderApp('/connect');
    await pressControls('Import', 'Choose a file');
  }

  test('previews a UTF-8 CSV file', async () => {
    stubPickedFile('roster.csv', readFixture('roster.csv'));
    await pickRosterFile();

    expect(getTopLayer().getByText('Zoë Müller')).toBeOnTheScreen();
  });

  test('rejects a Latin-1 file', async () => {
    stubPickedFile('roster.csv', Buffer.from('Name\nZoë Müller', 'latin1'));
    await pickRosterFile();

    expect(getTopLayer().getByText(/not UTF-8/)).toBeOnTheScreen();
  });

  test('previews a workbook with a worksheet over 512 KiB', async () => {
    stubPickedFile('club.xlsx', createPaddedWorkbook(600_000));
    await pickRosterFile();

    expect(getTopLayer().getByText(/^Import \d+ athletes?$/)).toBeOnTheScreen();
  });

  test("deletes the picker's copy of the file", async () => {
    stubPickedFile('roster.csv', readFixture('roster.csv'));
    await pickRosterFile();

    expect([...files.keys()]).toEqual([]);
  });

  test('shows no error when the picker is canceled', async () => {
    getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
    await pickRosterFile();

    expect(getTopLayer().UNSAFE_queryAllByProps({ role: 'alert' })).toHaveLength(0);
  });
});

test.each(['team.ics', 'league.csv'])('the schedule import previews %s', async (name) => {
  stubPickedFile(name, readFixture(name));
  await renderApp('/season');
  await pressControls('Season menu', 'Import schedule', 'Choose file');

  expect(getTopLayer().getByText(/^Import [1-9]\d* events?$/)).toBeOnTheScreen();
});

describe('export', () => {
  async function exportCalendar() {
    await pressControls('Season menu', 'Export calendar (.ics)');
    await advanceTime(1000);
  }

  test('shares the roster as CSV', async () => {
    await renderApp('/connect');
    await pressControls('Export');

    expect(getSharedFile()).toMatchObject({
      mimeType: 'text/csv',
      contents: expect.stringContaining('Zoë Laurent'),
    });
  });

  test('shares the account as JSON', async () => {
    await renderApp('/settings');
    await pressControls('Export my data');

    expect(getSharedFile()).toMatchObject({
      mimeType: 'application/json',
      contents: expect.stringContaining('Give and go'),
    });
  });

  test('shares the season as iCalendar', async () => {
    await renderApp('/season');
    await exportCalendar();

    expect(getSharedFile()).toMatchObject({
      uri: 'file:///cache/exports/Spring.ics',
      contents: expect.stringContaining('SUMMARY:Home game'),
    });
  });

  test("opens the share sheet only after the menu's Modal has unmounted", async () => {
    let openLayerCount;
    shareAsync.mockImplementationOnce(async () => {
      openLayerCount = getModalLayers().length;
    });
    await renderApp('/season');
    await exportCalendar();

    expect(openLayerCount).toBe(0);
  });

  test('is deleted on sign-out', async () => {
    await renderApp('/settings');
    await pressControls('Export my data');
    expect(files.size).toBe(1);

    await pressControls('Sign out', 'Sign out');

    expect(files.size).toBe(0);
  });

  test('leaves characters that are illegal in a URI out of the file name', async () => {
    await saveFile('Otters [U14] {A}', 'ics', 'text/calendar', '');

    expect(getSharedFile().uri).toBe('file:///cache/exports/Otters-U14-A-.ics');
  });
});

describe('print', () => {
  beforeEach(async () => {
    await renderApp('/plan/plan');
    await pressControls('More actions', 'Print or PDF');
  });

  test('passes the plan and the paper size to the print dialog', async () => {
    await pressControls('A4', 'Print');

    expect(printAsync).toHaveBeenCalledWith(
      expect.objectContaining({ html: expect.stringContaining('Layup lines'), width: 595, height: 842 }),
    );
  });

  test('shows a failure', async () => {
    printAsync.mockRejectedValueOnce(new Error('No printer'));
    await pressControls('Print');

    expect(screen.getByText("Couldn't print: No printer")).toBeOnTheScreen();
  });

  test('treats a canceled dialog as no failure', async () => {
    printAsync.mockRejectedValueOnce(
      Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' }),
    );
    await pressControls('Print');

    expect(screen.queryByText(/Couldn't print/)).toBeNull();
  });

  test("shares a PDF under the plan's title", async () => {
    files.set('file:///cache/Print/1234.pdf', '%PDF');
    printToFileAsync.mockResolvedValueOnce({ uri: 'file:///cache/Print/1234.pdf' });
    await pressControls('Save as PDF');

    expect(getSharedFile()).toEqual({
      uri: expect.stringMatching(/tuesday-practice.*\.pdf$/),
      mimeType: 'application/pdf',
      contents: '%PDF',
    });
  });
});
