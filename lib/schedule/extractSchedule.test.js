import { readSchedule } from '../../tests/support/readTables';
import { buildWorkbook } from '../../tests/support/sampleTables';

const HEADER = 'Item,Description,Unit,Quantity';
const parseLines = (lines, options) => readSchedule(Buffer.from(lines.join('\r\n')), options);
const listField = ({ items }, field) => items.map((item) => item[field]);

describe('columns', () => {
  test('are found in any order, below title rows', async () => {
    const { items } = await parseLines([
      'Oak Street Sewer',
      '',
      'Unit Price,Est. Qty,UOM,Item Description,Item Code,Line No.',
      '$5.00,"1,250",L.F.,"8"" PVC","=""2503.600""",007',
    ]);
    expect(items).toEqual([
      {
        itemNumber: '007',
        code: '2503.600',
        description: '8" PVC',
        unit: 'LF',
        quantity: 1250,
        section: '',
        rowNumber: 4,
      },
    ]);
  });

  test('are found in a header of two rows', async () => {
    const schedule = await parseLines([
      'Item,,Estimated,,Unit',
      'No.,Description,Quantity,Unit,Price',
      '1,Curb,40,LF,',
    ]);
    expect(schedule.items).toMatchObject([{ itemNumber: '1', quantity: 40, unit: 'LF' }]);
  });

  test('are inferred from the values when there is no header', async () => {
    const schedule = await parseLines(['1,Curb and gutter,40,LF', '2,Manhole,2,EA']);
    expect(listField(schedule, 'quantity')).toEqual([40, 2]);
  });

  test('follow the header of each table', async () => {
    const schedule = await parseLines([
      HEADER,
      '1,Curb,LF,40',
      '',
      'Item,Description,Qty,Unit',
      '2,Manhole,2,EA',
    ]);
    expect(listField(schedule, 'quantity')).toEqual([40, 2]);
  });

  test('follow an override', async () => {
    const schedule = await parseLines([`${HEADER},Revised`, '1,Curb,LF,40,55'], {
      columns: { quantity: 4 },
    });
    expect(listField(schedule, 'quantity')).toEqual([55]);
  });
});

describe('quantities', () => {
  test('a decimal comma in one cell decides the whole column', async () => {
    const schedule = await parseLines([
      'Pos;Kurztext;Menge;Einheit',
      '1;Rohr;4,5;m',
      '2;Graben;1.250;m',
    ]);
    expect(listField(schedule, 'quantity')).toEqual([4.5, 1250]);
  });

  test('an ambiguous number format is reported', async () => {
    const { layout } = await parseLines(['Item;Description;Unit;Quantity', '1;Curb;LF;1.250']);
    expect(layout.ambiguousText).toBe('1.250');
  });

  test.each([
    ['LF,', null, 'blankQuantity'],
    ['LF,TBD', null, 'unreadableQuantity'],
    ['LS,', 1, 'lumpSumAsOne'],
    ['LF,(40)', -40, 'negativeQuantity'],
    [',40', 40, 'noUnit'],
  ])('the cells "%s" give %p with the warning %s', async (cells, quantity, reason) => {
    const schedule = await parseLines([HEADER, `1,Curb,${cells}`]);
    expect(schedule).toMatchObject({ items: [{ quantity }], warnings: [{ rowNumber: 2, reason }] });
  });

  test('a unit inside the quantity cell is split from it', async () => {
    const { items } = await parseLines(['Description,Quantity', 'Curb,"1,200 L.F."']);
    expect(items).toMatchObject([{ quantity: 1200, unit: 'LF' }]);
  });
});

describe('rows', () => {
  test('each skipped row has its reason', async () => {
    const { skippedRows } = await parseLines([
      'Bid form',
      HEADER,
      ',Roadway,,',
      '1,Total station survey,LS,1',
      '2,Not used,,',
      '3,Curb,LF,1,200',
      ',,LF,4',
      ',* Paid by plan quantity,,',
      ',Subtotal,,',
    ]);
    expect(skippedRows.map(({ rowNumber, reason }) => [rowNumber, reason])).toEqual([
      [1, 'title'],
      [2, 'header'],
      [3, 'section'],
      [5, 'noQuantity'],
      [6, 'shiftedCells'],
      [7, 'noDescription'],
      [8, 'note'],
      [9, 'total'],
    ]);
  });

  test('headings become sections, and alternates are recognised', async () => {
    const { sections } = await parseLines([
      'Schedule A: Roadway',
      HEADER,
      '1,Curb,LF,40',
      'Add Alt. 1,,,',
      '2,Trail,SY,90',
    ]);
    expect(sections).toEqual([
      { name: 'Schedule A: Roadway', isAlternate: false, itemCount: 1 },
      { name: 'Add Alt. 1', isAlternate: true, itemCount: 1 },
    ]);
  });

  test('a heading under an alternate stays apart from the base section of that name', async () => {
    const schedule = await parseLines([
      HEADER,
      ',Paving,,',
      '1,Curb,LF,40',
      ',Alternate 1,,',
      ',Paving,,',
      '2,Curb,LF,9',
    ]);
    expect(listField(schedule, 'section')).toEqual(['Paving', 'Alternate 1: Paving']);
  });

  test('a printed form keeps one section across its pages and price-in-words rows', async () => {
    const schedule = await parseLines([
      'Oak Street Sewer',
      HEADER,
      ',Roadway,,',
      '1,Curb,LF,40',
      ',____ Dollars and ____ Cents,,',
      '2,Walk,SF,9',
      'Oak Street Sewer',
      HEADER,
      '3,Ramp,EA,2',
      ',Roadway (continued),,',
      '4,Sod,SY,5',
    ]);
    expect(schedule.sections).toMatchObject([{ name: 'Roadway', itemCount: 4 }]);
  });

  test('ignoresHeadings gives no section from a heading row', async () => {
    const schedule = await parseLines([HEADER, ',Roadway,,', '1,Curb,LF,40'], {
      ignoresHeadings: true,
    });
    expect(schedule.sections).toEqual([]);
  });

  test('an outline number places an item under its own heading', async () => {
    const schedule = await parseLines([
      HEADER,
      '1,Site,,',
      '1.1,Storm,,',
      ',Pipes,,',
      '1.1.1,RCP,LF,9',
      '1.2,Bollard,EA,2',
    ]);
    expect(listField(schedule, 'section')).toEqual(['Storm', 'Site']);
  });
});

describe('files', () => {
  test.each([
    ['utf8', '\uFEFF'],
    ['utf16le', '\uFEFF'],
    ['latin1', ''],
  ])('%s keeps a fraction character', async (encoding, byteOrderMark) => {
    const bytes = Buffer.from(
      `${byteOrderMark}Description\tUnit\tQuantity\nCopper service 1½ inch\tLF\t40`,
      encoding,
    );
    expect(listField(await readSchedule(bytes), 'description')).toEqual(['Copper service 1½ inch']);
  });

  const workbookBytes = buildWorkbook({
    Cover: [['Oak Street Sewer']],
    Base: [
      HEADER.split(','),
      [{ t: 'n', v: 7, z: '0000' }, 'Curb\nand gutter', 'LF', { t: 'n', v: 40.25, z: '0' }],
    ],
    Extra: [HEADER.split(','), [8, 'Trail', 'SY', 90]],
  });

  test('a workbook gives its first worksheet with items, with displayed numbers and exact quantities', async () => {
    expect((await readSchedule(workbookBytes)).items).toMatchObject([
      { itemNumber: '0007', description: 'Curb and gutter', quantity: 40.25 },
    ]);
  });

  test('a workbook that unzips past the limit is refused', async () => {
    const bytes = Buffer.from(workbookBytes);
    const sizeOffset = bytes.indexOf('PK\x01\x02') + 24;
    bytes.writeUInt32LE(100_000_000, sizeOffset);
    await expect(readSchedule(bytes)).rejects.toMatchObject({ code: 'workbookTooLarge' });
  });

  test('a header without rows gives no items', async () => {
    expect((await parseLines([HEADER])).items).toEqual([]);
  });

  test('a later worksheet is read with its own rows', async () => {
    expect(
      listField(await readSchedule(workbookBytes, { sheetName: 'Extra' }), 'description'),
    ).toEqual(['Trail']);
  });

  test.each([
    ['tableEmpty', Buffer.from('')],
    ['tableIsPdf', Buffer.from('%PDF-1.7')],
    ['tableUnsupportedFormat', workbookBytes.subarray(0, 900)],
    ['tableUnclosedQuote', Buffer.from(`${HEADER}\n1,"8 PVC,LF,40\n2,Manhole,EA,2`)],
    ['tableTooLarge', new Uint8Array(21 * 1024 * 1024)],
    ['tableTooManyRows', Buffer.from(HEADER + '\n1,Curb,LF,40'.repeat(20_001))],
  ])('a bad file rejects with %s', async (code, bytes) => {
    await expect(readSchedule(bytes)).rejects.toMatchObject({ code });
  });
});
